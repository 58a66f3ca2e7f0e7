import { MAX_MESSAGE_LENGTH } from '@fretside/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePageSize } from '@/hooks/usePageSize';
import { useIsOnline } from '@/stores/connectivityStore';
import { selectIsSending, useChatStore } from '@/stores/tutor/chatStore';
import { useIsRecording } from '@/stores/tutor/recordingStore';
import { useTutorDraftStore } from '@/stores/tutorDraftStore';
import { fontFamilies, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { COMPOSER_BUTTON_SIZE, SendButton } from './SendButton';
import { useTurnActions } from './useTurnActions';
import { MicrophoneButton } from './voice/MicrophoneButton';
import { RecordingBar } from './voice/RecordingBar';
import { StopSpeakingButton } from './voice/StopSpeakingButton';

const COUNTER_START_LENGTH = MAX_MESSAGE_LENGTH * 0.9;
/** Of the window's height. It leaves room for the keyboard and the header on the smallest phone. */
const MAX_INPUT_HEIGHT_RATIO = 0.17;
const INPUT_LINE_HEIGHT = 22;
const MAX_FONT_SCALE = 1.6;
const MAX_COUNTER_FONT_SCALE = 1.3;

function LengthCounter({ length }: { length: number }) {
  const { t } = useTranslation();
  const excessLength = length - MAX_MESSAGE_LENGTH;
  const isTooLong = excessLength > 0;
  useAnnouncement(isTooLong ? t('chat.composer.overLimit') : undefined);

  return (
    <View style={styles.counter}>
      <Text
        variant="caption"
        color="dangerText"
        maxFontSizeMultiplier={MAX_COUNTER_FONT_SCALE}
        style={styles.counterError}
      >
        {isTooLong && t('common.tooLong', { count: excessLength })}
      </Text>
      <Text
        variant="caption"
        color={isTooLong ? 'dangerText' : 'secondaryText'}
        isTabular
        maxFontSizeMultiplier={MAX_COUNTER_FONT_SCALE}
      >
        {t('common.characterCount', { length, limit: MAX_MESSAGE_LENGTH })}
      </Text>
    </View>
  );
}

/** Moves a question that a tool has prepared into the draft. */
function usePreparedQuestion(): void {
  const question = useTutorDraftStore((state) => state.question);
  const setQuestion = useTutorDraftStore((state) => state.setQuestion);
  const appendToDraft = useChatStore((state) => state.appendToDraft);
  useEffect(() => {
    if (question === null) return;
    appendToDraft(question);
    setQuestion(null);
  }, [question, appendToDraft, setQuestion]);
}

/** The only subscriber to the draft, so that typing renders nothing else. */
export function Composer() {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { height: windowHeight, fontScale } = usePageSize();
  const isOnline = useIsOnline();
  const isSending = useChatStore(selectIsSending);
  const isRecording = useIsRecording();
  const draft = useChatStore((state) => state.draft);
  const setDraft = useChatStore((state) => state.setDraft);
  const { sendText } = useTurnActions();
  usePreparedQuestion();

  const singleLineHeight =
    COMPOSER_BUTTON_SIZE + INPUT_LINE_HEIGHT * (Math.min(fontScale, MAX_FONT_SCALE) - 1);
  const text = draft.trim();
  const isValid = text !== '' && text.length <= MAX_MESSAGE_LENGTH;

  function sendDraft(): void {
    if (isValid && sendText(text)) setDraft('');
  }

  return (
    <View style={styles.composer}>
      {text.length >= COUNTER_START_LENGTH && <LengthCounter length={text.length} />}
      <View style={styles.row}>
        {isRecording ? (
          <RecordingBar />
        ) : (
          // It has no `maxLength`, which would cut pasted text without a word.
          <TextInput
            aria-label={t('chat.composer.label')}
            placeholder={t(`chat.composer.${isOnline ? 'placeholder' : 'offlinePlaceholder'}`)}
            placeholderTextColor={colors.secondaryText}
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={sendDraft}
            multiline
            submitBehavior="submit"
            returnKeyType="send"
            enablesReturnKeyAutomatically
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
              styles.input,
              {
                maxHeight: draft === '' ? singleLineHeight : windowHeight * MAX_INPUT_HEIGHT_RATIO,
                color: colors.text,
                backgroundColor: colors.fill,
              },
            ]}
          />
        )}
        {!isRecording && <StopSpeakingButton />}
        {isRecording || text === '' ? (
          <MicrophoneButton />
        ) : (
          <SendButton isDisabled={!isValid || !isOnline || isSending} onPress={sendDraft} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.tiny,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.tiny,
    paddingBottom: 10,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.small },
  input: {
    flex: 1,
    minHeight: COMPOSER_BUTTON_SIZE,
    paddingHorizontal: 18,
    paddingTop: (COMPOSER_BUTTON_SIZE - INPUT_LINE_HEIGHT) / 2,
    paddingBottom: (COMPOSER_BUTTON_SIZE - INPUT_LINE_HEIGHT) / 2,
    borderRadius: COMPOSER_BUTTON_SIZE / 2,
    borderCurve: 'continuous',
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: INPUT_LINE_HEIGHT,
  },
  counter: { flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.tiny },
  counterError: { flex: 1 },
});
