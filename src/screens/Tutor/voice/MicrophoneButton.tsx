import { useFocusEffect } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { playHaptic } from '@/services/haptics';
import { useIsOnline } from '@/stores/connectivityStore';
import { selectIsSending, useChatStore } from '@/stores/tutor/chatStore';
import { useIsRecording, useRecordingStore } from '@/stores/tutor/recordingStore';
import { accentColors } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { COMPOSER_BUTTON_SIZE } from '../SendButton';
import { useTurnActions } from '../useTurnActions';

/** How far a holding thumb may drift. Beyond it the recording continues as after a short press. */
const PRESS_RETENTION_OFFSET = 64;

/** Discards the recording when the user leaves its screen or conversation, or asks another way. */
function useCancelAbandonedRecording(): void {
  const cancelRecording = useRecordingStore((state) => state.cancelRecording);
  const conversationId = useChatStore((state) => state.conversationId);
  const isSending = useChatStore(selectIsSending);
  useFocusEffect(useCallback(() => cancelRecording, [cancelRecording]));
  useEffect(() => cancelRecording, [cancelRecording, conversationId, isSending]);
}

/** One element in every state, because a replaced one would lose the touch that holds it. */
export function MicrophoneButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isSending = useChatStore(selectIsSending);
  const checkCanSend = useChatStore((state) => state.checkCanSend);
  const isRecording = useIsRecording();
  const isHeld = useRecordingStore((state) => state.isHeld);
  const startRecording = useRecordingStore((state) => state.startRecording);
  const releaseHold = useRecordingStore((state) => state.releaseHold);
  const finishRecording = useRecordingStore((state) => state.finishRecording);
  const finishLongPress = useRecordingStore((state) => state.finishLongPress);
  const { sendTurn } = useTurnActions();
  /** Whether the current touch began without a recording. A screen reader's press has no touch. */
  const isStartingTouch = useRef(false);
  useCancelAbandonedRecording();

  function tryStartRecording(options: { isHeld: boolean }): void {
    if (!checkCanSend('voice')) return;
    playHaptic('selection');
    startRecording(sendTurn, options);
  }

  function handlePressIn(): void {
    isStartingTouch.current = !isRecording;
    if (!isRecording) tryStartRecording({ isHeld: true });
  }

  function handlePress(): void {
    if (isStartingTouch.current) finishLongPress();
    else if (isRecording) finishRecording();
    else tryStartRecording({ isHeld: false });
    isStartingTouch.current = false;
  }

  const Icon = isRecording && !isHeld ? ArrowUp : Mic;
  return (
    <Touchable
      label={t(isRecording ? 'voice.send' : 'voice.record')}
      accessibilityHint={isRecording ? undefined : t('voice.recordHint')}
      disabled={!isRecording && (!isOnline || isSending)}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={handlePressIn}
      onPressOut={releaseHold}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: isRecording ? accentColors.root : colors.text }]}
    >
      <Icon size={22} color={isRecording ? accentColors.label : colors.invertedText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: COMPOSER_BUTTON_SIZE,
    height: COMPOSER_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: COMPOSER_BUTTON_SIZE / 2,
    // The icon is replaced during a press, so it must not be the touch's target.
    pointerEvents: 'box-only',
  },
});
