import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTransportState } from '@/hooks/useTransport';
import { getMeter } from '@/lib/audio/meter';
import { findBarIndex, listChartBars } from '@/lib/playAlong/chart';
import { isPlayAlongLoaded, isPlayAlongRunning } from '@/stores/playAlongStore';
import { accentColors, radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import {
  useCountInBeatIndex,
  useDisplayedChordIndex,
  usePlayAlong,
  usePlayAlongPosition,
} from './playAlongContext';

function BarStatus() {
  const { t } = useTranslation();
  const bars = listChartBars(usePlayAlong((state) => state.resolved));
  const bar = findBarIndex(bars, useDisplayedChordIndex()) + 1;
  const isPreviewing = usePlayAlong((state) => state.previewChordIndex !== null);
  const isPaused = useTransportState(
    (state) => isPlayAlongLoaded(state) && state.status === 'paused',
  );
  const isCountIn = useCountInBeatIndex() !== null;

  function getStatusText(): string {
    if (isCountIn) return t('playAlong.getReady');
    if (isPaused && !isPreviewing) return t('playAlong.pausedAtBar', { bar });
    return t('playAlong.bar', { bar, barCount: bars.length });
  }

  return (
    <Text
      variant="label"
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={styles.status}
    >
      {getStatusText()}
    </Text>
  );
}

function Beats() {
  const { colors } = useTheme();
  const { beatsPerBar } = getMeter(usePlayAlong((state) => state.progression.timeSig));
  const isRunning = useTransportState(isPlayAlongRunning);
  const positionBeatIndex = usePlayAlongPosition(({ beatIndex }) => beatIndex);
  const soundingColor = useCountInBeatIndex() === null ? accentColors.sounding : accentColors.root;

  return (
    <View aria-hidden style={styles.beats}>
      {Array.from({ length: beatsPerBar }, (_, beatIndex) => {
        const isSounding = isRunning && beatIndex === positionBeatIndex;
        return (
          <View
            key={beatIndex}
            testID={isSounding ? 'sounding-beat' : undefined}
            style={[styles.beat, { backgroundColor: isSounding ? soundingColor : colors.fill }]}
          >
            <Text
              variant="label"
              color="secondaryText"
              isTabular
              maxFontSizeMultiplier={1.2}
              style={isSounding && styles.soundingLabel}
            >
              {beatIndex + 1}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function BeatCounter() {
  return (
    <View testID="beat-counter" style={styles.counter}>
      <BarStatus />
      <Beats />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  status: { minWidth: 112 },
  beats: { flex: 1, flexDirection: 'row', gap: spacing.tiny },
  beat: {
    flex: 1,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  soundingLabel: { color: accentColors.label },
});
