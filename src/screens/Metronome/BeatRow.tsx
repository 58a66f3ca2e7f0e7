import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMetronomeBeat } from '@/hooks/useMetronomeBeat';
import { getAccent, getMeter, type TimeSignature } from '@/lib/audio/meter';

import { BeatTile } from './BeatTile';

interface BeatRowProps {
  timeSignature: TimeSignature;
  subdivision: number;
}

export function BeatRow({ timeSignature, subdivision }: BeatRowProps) {
  const { t } = useTranslation();
  const soundingClick = useMetronomeBeat();
  const meter = getMeter(timeSignature);

  return (
    <View
      accessible
      role="img"
      aria-label={t('metronome.beats', { count: meter.beatsPerBar })}
      style={styles.frame}
    >
      <View style={[StyleSheet.absoluteFill, styles.row, meter.beatsPerBar > 5 && styles.denseRow]}>
        {Array.from({ length: meter.beatsPerBar }, (_, beatIndex) => (
          <BeatTile
            key={beatIndex}
            beatNumber={beatIndex + 1}
            accent={getAccent(beatIndex, meter)}
            subdivisionCount={subdivision}
            subdivisionIndex={
              beatIndex === soundingClick.beatIndex ? soundingClick.subdivisionIndex : null
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The tiles' percentage heights need a parent of definite size, which the absolute row is.
  frame: { flexGrow: 1, minHeight: 84, maxHeight: 190 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  denseRow: { gap: 6 },
});
