import { type ReactNode, useEffect, useState } from 'react';
import { type ScaledSize, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  type EdgeInsets,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { PageSizeContext } from '@/hooks/usePageSize';

/** Longer than the rotation back to portrait. */
const ROTATION_TIMEOUT_MS = 800;

interface PageFrameProps {
  isCovered: boolean;
  children: ReactNode;
}

/**
 * Freezes the size and insets of the screens while fullscreen covers them. A landscape layout would
 * rasterize every mounted SVG twice and change the scroll offset of every list.
 */
export function PageFrame({ isCovered, children }: PageFrameProps) {
  const currentFrame = { size: useWindowDimensions(), insets: useSafeAreaInsets() };
  const [frozenFrame, setFrozenFrame] = useState<{ size: ScaledSize; insets: EdgeInsets }>();
  if (isCovered && !frozenFrame) setFrozenFrame(currentFrame);

  useEffect(() => {
    if (isCovered || !frozenFrame) return;
    const timer = setTimeout(() => setFrozenFrame(undefined), ROTATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [frozenFrame, isCovered]);

  const { size, insets } = frozenFrame ?? currentFrame;
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={frozenFrame ? { width: size.width, height: size.height } : styles.fill}
    >
      <PageSizeContext value={size}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </PageSizeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
