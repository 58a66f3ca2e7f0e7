import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToastStore } from '@/stores/toastStore';
import { motion, radii, sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { Text } from '../Text';

const MIN_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 60;

/** Shows the current toast below the header, where no keyboard covers it. */
export function Toast() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return;
    const durationMs = Math.max(MIN_DURATION_MS, toast.text.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return (
    <View style={[styles.layer, { top: insets.top + sizes.header + spacing.small }]}>
      {toast && (
        <Animated.View
          entering={FadeIn.duration(motion.fadeMs)}
          exiting={FadeOut.duration(motion.fadeMs)}
          style={[styles.toast, { backgroundColor: colors.text }]}
        >
          <Text variant="label" color="invertedText" isCentered>
            {toast.text}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { paddingHorizontal: 18, paddingVertical: spacing.medium, borderRadius: radii.tile },
});
