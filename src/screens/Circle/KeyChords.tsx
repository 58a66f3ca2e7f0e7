import type { ResolvedCircle } from '@fretside/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChordTab } from '@/components/ChordTab';
import { CaptionedGroup } from '@/components/ToolScreen/layout';
import { useToolDimensions } from '@/components/ToolScreen/useToolDimensions';
import { useDiagramPlaybackStore } from '@/stores/diagramPlaybackStore';
import { spacing } from '@/themes/tokens';

const MIN_SINGLE_ROW_WIDTH = 354;

interface KeyChordsProps {
  circle: ResolvedCircle;
  selectedIndex: number;
  soundingIndex: number | null;
  onSelect: (chordIndex: number) => void;
}

/** The diatonic chords. A tap selects one and plays it. */
export function KeyChords({ circle, selectedIndex, soundingIndex, onSelect }: KeyChordsProps) {
  const { t } = useTranslation();
  const playDiagram = useDiagramPlaybackStore((state) => state.playDiagram);
  const isWrapped = useToolDimensions().contentWidth < MIN_SINGLE_ROW_WIDTH;

  return (
    <CaptionedGroup caption={t('circle.chords')}>
      <View style={styles.row}>
        {circle.chords.map((chord, chordIndex) => (
          <ChordTab
            key={chord.numeral}
            name={chord.name}
            caption={chord.numeral}
            isSelected={chordIndex === selectedIndex}
            isSounding={chordIndex === soundingIndex}
            onPress={() => {
              onSelect(chordIndex);
              playDiagram(chord);
            }}
            style={isWrapped && styles.wrappedTab}
          />
        ))}
      </View>
    </CaptionedGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny },
  wrappedTab: { flexBasis: '22%' },
});
