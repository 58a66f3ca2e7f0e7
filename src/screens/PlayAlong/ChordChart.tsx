import type { TimedChord } from '@fretside/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { useChartRows } from './layout';
import { useDisplayedChordIndex, usePlayAlong } from './playAlongContext';

const CELL_RADIUS = 10;

interface ChartCellProps {
  chord: TimedChord;
  chordIndex: number;
  barIndex: number;
  isCurrent: boolean;
}

const ChartCell = memo(function ChartCell({
  chord,
  chordIndex,
  barIndex,
  isCurrent,
}: ChartCellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const previewChord = usePlayAlong((state) => state.previewChord);
  return (
    <Touchable
      label={t('playAlong.chartChord', { bar: barIndex + 1, name: chord.name })}
      accessibilityHint={t('playAlong.chartHint')}
      aria-selected={isCurrent}
      onPress={() => previewChord(chordIndex)}
      style={[styles.cell, isCurrent && { backgroundColor: colors.text }]}
    >
      <Text
        variant="label"
        color={isCurrent ? 'invertedText' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
      >
        {chord.name}
      </Text>
      <Text
        variant="caption"
        color={isCurrent ? 'invertedText' : 'secondaryText'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.numeral}
      >
        {chord.numeral}
      </Text>
    </Touchable>
  );
});

/** The whole form, one block a bar. Pressing a chord pauses and shows its shape. */
export function ChordChart() {
  const { colors } = useTheme();
  const resolved = usePlayAlong((state) => state.resolved);
  const currentIndex = useDisplayedChordIndex();
  const rows = useChartRows();

  return (
    <View style={styles.chart}>
      {rows.map((bars, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {bars.map(({ barIndex, chordIndexes }) => (
            <View
              key={barIndex}
              style={[styles.bar, { flex: chordIndexes.length, backgroundColor: colors.fill }]}
            >
              {chordIndexes.map((chordIndex) => (
                <ChartCell
                  key={chordIndex}
                  chord={resolved.chords[chordIndex]!}
                  chordIndex={chordIndex}
                  barIndex={barIndex}
                  isCurrent={chordIndex === currentIndex}
                />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.tiny },
  row: { flexDirection: 'row', gap: spacing.tiny },
  bar: { flexDirection: 'row', borderRadius: CELL_RADIUS },
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CELL_RADIUS,
  },
  numeral: { fontSize: 11, lineHeight: 14 },
});
