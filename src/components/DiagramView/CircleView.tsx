import type { ResolvedCircle } from '@fretside/core';
import { StyleSheet, View } from 'react-native';

import { CircleDiagram } from '@/components/CircleDiagram';
import { Text } from '@/components/ui/Text';
import { useSoundingStep } from '@/hooks/useDiagramPlayback';
import { accentColors, spacing } from '@/themes/tokens';

const CHORD_LIST_WIDTH = 88;
const MIN_LARGE_SIZE = 240;

interface CircleViewProps {
  diagram: ResolvedCircle;
  width: number;
  height: number;
}

export function useSoundingKeyChordIndex(diagram: ResolvedCircle): number | null {
  const stepIndex = useSoundingStep(diagram);
  return stepIndex === null ? null : stepIndex % diagram.chords.length;
}

/** The circle, with the key's chords beside it where there is room. */
export function CircleView({ diagram, width, height }: CircleViewProps) {
  const soundingChordIndex = useSoundingKeyChordIndex(diagram);
  const size = Math.min(width, height);
  const isLarge = size >= MIN_LARGE_SIZE;

  return (
    <View style={[styles.container, { width, height }]}>
      <CircleDiagram circle={diagram} size={size} soundingChordIndex={soundingChordIndex} />
      {width - size >= CHORD_LIST_WIDTH && (
        <View aria-hidden style={[styles.chordList, { height: size }]}>
          {diagram.chords.map(({ numeral, name }, chordIndex) => {
            const isSounding = chordIndex === soundingChordIndex;
            const textStyle = isSounding && styles.soundingText;
            return (
              <View key={numeral} style={[styles.chord, isSounding && styles.soundingChord]}>
                <Text
                  variant={isLarge ? 'body' : 'caption'}
                  color="secondaryText"
                  allowFontScaling={false}
                  style={[isLarge ? styles.largeNumeral : styles.numeral, textStyle]}
                >
                  {numeral}
                </Text>
                <Text
                  variant={isLarge ? 'section' : 'label'}
                  allowFontScaling={false}
                  numberOfLines={1}
                  style={textStyle}
                >
                  {name}
                </Text>
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  chordList: { minWidth: CHORD_LIST_WIDTH },
  chord: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: spacing.small,
  },
  numeral: { width: 28 },
  largeNumeral: { width: 44 },
  soundingChord: { backgroundColor: accentColors.sounding },
  soundingText: { color: accentColors.label },
});
