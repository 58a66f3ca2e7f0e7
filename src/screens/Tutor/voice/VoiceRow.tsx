import { MAX_RECORDING_SECONDS } from '@fretside/core';
import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/stores/connectivityStore';
import { selectIsSending, useChatStore } from '@/stores/tutor/chatStore';
import { useIsRecording, useRecordingStore } from '@/stores/tutor/recordingStore';
import { sizes, spacing } from '@/themes/tokens';

const COUNTDOWN_SECONDS = 10;

function RecordingHint() {
  const { t } = useTranslation();
  const isStarting = useRecordingStore(({ status }) => status === 'starting');
  const isHeld = useRecordingStore((state) => state.isHeld);
  const remainingSeconds = useRecordingStore(
    (state) => MAX_RECORDING_SECONDS - state.elapsedSeconds,
  );
  const isEnding = remainingSeconds <= COUNTDOWN_SECONDS;

  function getHint(): string {
    if (isStarting) return t('voice.starting');
    if (isEnding) return t('voice.sendsIn', { count: remainingSeconds });
    return t(isHeld ? 'voice.releaseToSend' : 'voice.tapToSend');
  }

  return (
    <Text
      variant="label"
      color={isEnding ? 'warningText' : 'secondaryText'}
      isCentered
      maxFontSizeMultiplier={1.5}
      style={styles.hint}
    >
      {getHint()}
    </Text>
  );
}

function HandsFreeChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSending = useChatStore(selectIsSending);
  const checkCanSend = useChatStore((state) => state.checkCanSend);

  function openHandsFree(): void {
    if (!checkCanSend('voice')) return;
    Keyboard.dismiss();
    navigation.navigate('HandsFree');
  }

  return (
    <Chip
      icon={AudioLines}
      label={t('handsFree.title')}
      isDisabled={!isOnline || isSending}
      onPress={openHandsFree}
    />
  );
}

/** The row above the composer: the Hands-free chip, then `children`. A recording replaces both. */
export function VoiceRow({ children }: { children: ReactNode }) {
  const isRecording = useIsRecording();

  return (
    <View style={styles.row}>
      {isRecording ? (
        <RecordingHint />
      ) : (
        <ChipRow>
          <HandsFreeChip />
          {children}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  hint: { paddingHorizontal: spacing.gutter },
});
