import { MAX_RECORDING_SECONDS } from '@fretside/core';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/stores/connectivityStore';
import { selectIsSending, useChatStore } from '@/stores/tutor/chatStore';
import { useIsRecording, useRecordingStore } from '@/stores/tutor/recordingStore';
import { useTutorSpeechStore } from '@/stores/tutor/tutorSpeechStore';
import { sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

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

function StopSpeakingButton() {
  const { t } = useTranslation();
  const isSpeaking = useTutorSpeechStore(({ speechId }) => speechId !== null);
  const stopSpeech = useTutorSpeechStore((state) => state.stopSpeech);
  if (!isSpeaking) return null;
  return <IconButton icon={VolumeX} label={t('voice.stopSpeaking')} onPress={stopSpeech} />;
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
      variant="outline"
      icon={AudioLines}
      label={t('handsFree.title')}
      isDisabled={!isOnline || isSending}
      onPress={openHandsFree}
    />
  );
}

/** The row above the composer: `children`, then the voice controls. A recording replaces it all. */
export function VoiceRow({ children }: { children: ReactNode }) {
  const { page } = useTheme().colors;
  const isRecording = useIsRecording();
  return (
    <View style={styles.row}>
      {isRecording ? (
        <RecordingHint />
      ) : (
        <>
          <View style={styles.suggestions}>
            {children}
            <LinearGradient
              colors={[`${page}00`, page]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={styles.fade}
            />
          </View>
          <StopSpeakingButton />
          <HandsFreeChip />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingRight: spacing.gutter,
  },
  suggestions: { flex: 1, marginRight: -spacing.tiny },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.section,
    pointerEvents: 'none',
  },
  hint: { flex: 1, paddingLeft: spacing.gutter },
});
