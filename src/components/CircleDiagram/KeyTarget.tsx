import { Pressable, StyleSheet } from 'react-native';

import { getSectorBox } from '@/lib/diagrams/circleGeometry';
import type { CircleSector } from '@/lib/diagrams/circleSectors';
import { getKeyName } from '@/locales/diagramText';
import { radii } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

interface KeyTargetProps {
  sector: CircleSector;
  radius: number;
  onPress: () => void;
}

/** A transparent button over a sector, rotated with it so that it covers no neighbour. */
export function KeyTarget({ sector, radius, onPress }: KeyTargetProps) {
  const { colors } = useTheme();
  const { x, y, width, height, rotationDegrees } = getSectorBox(sector, radius);
  const frame = {
    left: radius + x - width / 2,
    top: radius + y - height / 2,
    width,
    height,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };

  return (
    <Pressable
      role="button"
      aria-label={getKeyName(sector.tonicName, sector.mode)}
      aria-selected={sector.isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, frame, pressed && { backgroundColor: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', opacity: 0.12, borderRadius: radii.field },
});
