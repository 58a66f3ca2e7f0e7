import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePageSize } from '@/hooks/usePageSize';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Waveform } from '@/components/Waveform';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useRecordingStore } from '@/stores/tutor/recordingStore';
import { sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { COMPOSER_BUTTON_SIZE } from '../SendButton';

const TIMER_WIDTH = 64;
/** Everything in the composer's row except the waveform. */
const CONTROLS_WIDTH =
  2 * spacing.gutter + COMPOSER_BUTTON_SIZE + 2 * spacing.small + sizes.touchTarget + TIMER_WIDTH;

function RecordingTimer() {
  const elapsedSeconds = useRecordingStore((state) => state.elapsedSeconds);
  const secondsText = String(elapsedSeconds % 60).padStart(2, '0');
  return (
    <Text
      variant="bodyStrong"
      role="timer"
      isTabular
      isCentered
      maxFontSizeMultiplier={1.4}
      style={styles.timer}
    >
      {`${Math.floor(elapsedSeconds / 60)}:${secondsText}`}
    </Text>
  );
}

/** Replaces the text field during a recording. */
export function RecordingBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width: windowWidth } = usePageSize();
  const isCapturing = useRecordingStore(({ status }) => status === 'recording');
  const cancelRecording = useRecordingStore((state) => state.cancelRecording);
  // A phone that locks itself would discard the recording.
  useKeepAwake();

  return (
    <View style={[styles.bar, { backgroundColor: colors.fill }]}>
      <IconButton variant="plain" icon={X} label={t('voice.cancel')} onPress={cancelRecording} />
      <Waveform
        mode="input"
        color={isCapturing ? colors.rootText : colors.string}
        width={windowWidth - CONTROLS_WIDTH}
        height={32}
        barWidth={3}
      />
      <RecordingTimer />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    height: COMPOSER_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.tiny,
    borderRadius: COMPOSER_BUTTON_SIZE / 2,
  },
  timer: { width: TIMER_WIDTH },
});
