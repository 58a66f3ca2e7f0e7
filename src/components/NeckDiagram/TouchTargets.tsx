import { STANDARD_TUNING } from '@fretside/core';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { getPositionKey, type NeckGeometry, type NeckPosition } from '@/lib/diagrams/neckGeometry';
import { describePosition } from '@/locales/diagramText';
import { radii } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

interface TouchTargetsProps {
  geometry: NeckGeometry;
  onPressPosition: (position: NeckPosition) => void;
}

export const TouchTargets = memo(function TouchTargets({
  geometry,
  onPressPosition,
}: TouchTargetsProps) {
  const { colors } = useTheme();
  const frets = geometry.hasOpenColumn ? [0, ...geometry.frets] : geometry.frets;
  const height = geometry.stringSpacing;

  return STANDARD_TUNING.flatMap((_, stringIndex) =>
    frets.map((fret) => {
      const width = fret === 0 ? geometry.openColumnWidth : geometry.fretWidth;
      const left = geometry.getFretX(fret) - width / 2;
      const top = geometry.getStringY(stringIndex) - height / 2;
      return (
        <Pressable
          key={getPositionKey({ stringIndex, fret })}
          role="button"
          aria-label={describePosition({ stringIndex, fret })}
          onPress={() => onPressPosition({ stringIndex, fret })}
          style={({ pressed }) => [
            styles.target,
            { left, top, width, height },
            pressed && [styles.pressed, { backgroundColor: colors.text }],
          ]}
        />
      );
    }),
  );
});

const styles = StyleSheet.create({
  target: { position: 'absolute' },
  pressed: { opacity: 0.12, borderRadius: radii.field },
});
