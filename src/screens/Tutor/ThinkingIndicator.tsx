import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { accentColors, spacing } from '@/themes/tokens';

const CYCLE_MS = 1100;
const DOT_SIZE = 10;
const DOT_COUNT = 3;
/** As a fraction of the cycle. */
const DOT_DELAY = 0.16;
const JUMP_HEIGHT = 5;

function Dot({ index, phase }: { index: number; phase: SharedValue<number> }) {
  const animatedStyle = useAnimatedStyle(() => {
    const lift = Math.max(0, Math.sin(2 * Math.PI * (phase.get() - index * DOT_DELAY)));
    return { transform: [{ translateY: -JUMP_HEIGHT * lift }] };
  });
  return <Animated.View style={[styles.dot, index === 0 && styles.rootDot, animatedStyle]} />;
}

/** Three neck markers that rise in turn. Reanimated holds them still under reduced motion. */
export function ThinkingIndicator() {
  const { t } = useTranslation();
  const phase = useSharedValue(0);
  useAnnouncement(t('chat.thinking'));
  useEffect(() => {
    phase.set(withRepeat(withTiming(1, { duration: CYCLE_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [phase]);

  return (
    <View style={styles.indicator}>
      {Array.from({ length: DOT_COUNT }, (_, index) => (
        <Dot key={index} index={index} phase={phase} />
      ))}
      <Text color="secondaryText" style={styles.text}>
        {t('chat.thinking')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
    paddingBottom: spacing.gutter,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: accentColors.tone,
  },
  rootDot: { borderRadius: 3, backgroundColor: accentColors.root },
  text: { marginLeft: spacing.tiny },
});
