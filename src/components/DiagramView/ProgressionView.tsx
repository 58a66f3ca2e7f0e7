import type { ResolvedProgression } from '@fretside/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChordTab } from '@/components/ChordTab';
import { useSoundingStep } from '@/hooks/useDiagramPlayback';
import { getSoundingChordIndex } from '@/lib/diagrams/diagramAudio';
import { sizes, spacing } from '@/themes/tokens';

import { NeckView, type NeckViewOptions } from './NeckView';

const MIN_TAB_WIDTH = 54;

interface ProgressionViewProps extends NeckViewOptions {
  diagram: ResolvedProgression;
}

/** The chords in order, above the shape of the one that is sounding or was tapped. */
export function ProgressionView({ diagram, width, height, ...neckOptions }: ProgressionViewProps) {
  const { t } = useTranslation();
  const { chords } = diagram;
  const [selection, setSelection] = useState({ diagram, chordIndex: 0 });
  const soundingIndex = getSoundingChordIndex(diagram, useSoundingStep(diagram));
  const chordIndex = soundingIndex ?? (selection.diagram === diagram ? selection.chordIndex : 0);

  // Chords that do not fit go onto pages, and the last tab turns the page.
  const tabCount = Math.max(3, Math.floor(width / MIN_TAB_WIDTH));
  const pageSize = chords.length <= tabCount ? tabCount : tabCount - 1;
  const startIndex = chordIndex - (chordIndex % pageSize);
  const endIndex = Math.min(startIndex + pageSize, chords.length);
  const remainingCount = chords.length - endIndex;

  return (
    <View style={[styles.container, { width, height }]}>
      <View style={styles.tabs}>
        {chords.slice(startIndex, endIndex).map(({ name, numeral }, offset) => (
          <ChordTab
            key={startIndex + offset}
            name={name}
            caption={numeral}
            isSelected={startIndex + offset === chordIndex}
            isSounding={startIndex + offset === soundingIndex}
            onPress={() => setSelection({ diagram, chordIndex: startIndex + offset })}
          />
        ))}
        {chords.length > pageSize && (
          <ChordTab
            name={remainingCount > 0 ? `+${remainingCount}` : '1'}
            caption={t(remainingCount > 0 ? 'diagrams.moreChords' : 'diagrams.firstChord')}
            onPress={() => setSelection({ diagram, chordIndex: endIndex % chords.length })}
          />
        )}
      </View>
      <NeckView
        diagram={chords[chordIndex]!}
        width={width}
        height={height - sizes.touchTarget - spacing.tiny}
        {...neckOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tiny },
  tabs: { height: sizes.touchTarget, flexDirection: 'row', gap: spacing.tiny },
});
