import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import type { Accent } from '@/lib/audio/meter';
import { accentColors, radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** An accent shows in the height as well as in the colour. */
const HEIGHTS = { strong: '100%', medium: '86%', weak: '72%' } as const;
const PULSE_SCALE = 1.06;
const PULSE_MS = 180;
const DOT_SIZE = 6;

interface BeatTileProps {
  beatNumber: number;
  accent: Accent;
  subdivisionCount: number;
  /** The sounding click within this beat, or null while another beat sounds. */
  subdivisionIndex: number | null;
}

export const BeatTile = memo(function BeatTile({
  beatNumber,
  accent,
  subdivisionCount,
  subdivisionIndex,
}: BeatTileProps) {
  const { colors } = useTheme();
  const isSounding = subdivisionIndex !== null;
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (!isSounding) return;
    // With reduced motion, Reanimated skips to the final scale.
    scale.set(
      withSequence(
        withTiming(PULSE_SCALE, { duration: 0 }),
        withTiming(1, { duration: PULSE_MS, easing: Easing.out(Easing.quad) }),
      ),
    );
  }, [isSounding, scale]);

  const soundingColor = accent === 'strong' ? accentColors.root : accentColors.tone;
  const backgroundColor = isSounding ? soundingColor : colors.fill;
  const restingLabelColor = accent === 'strong' ? colors.rootText : colors.secondaryText;
  const labelColor = isSounding ? accentColors.label : restingLabelColor;

  return (
    <Animated.View
      testID={isSounding ? 'sounding-beat' : undefined}
      style={[
        styles.tile,
        { height: HEIGHTS[accent], backgroundColor },
        accent === 'strong' && styles.strongTile,
        pulseStyle,
      ]}
    >
      <Text variant="headline" isTabular maxFontSizeMultiplier={1.2} style={{ color: labelColor }}>
        {beatNumber}
      </Text>
      {subdivisionCount > 1 && (
        <View style={styles.dots}>
          {Array.from({ length: subdivisionCount }, (_, dotIndex) => (
            <View
              key={dotIndex}
              style={[
                styles.dot,
                { backgroundColor: labelColor },
                dotIndex !== subdivisionIndex && styles.silentDot,
              ]}
            />
          ))}
        </View>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  strongTile: { borderWidth: 2, borderColor: accentColors.root },
  dots: { width: '86%', maxWidth: 44, flexDirection: 'row', justifyContent: 'space-evenly' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.round },
  silentDot: { opacity: 0.3 },
});
