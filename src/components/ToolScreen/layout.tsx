import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/themes/tokens';

/** Extends its children over the page's gutters. */
export function FullBleed({ children }: { children: ReactNode }) {
  return <View style={styles.fullBleed}>{children}</View>;
}

/** Pickers at the start and `trailing` at the end, which wraps where it does not fit. */
export function ControlRow({ children, trailing }: { children: ReactNode; trailing?: ReactNode }) {
  return (
    <View style={styles.controlRow}>
      <View style={styles.pickers}>{children}</View>
      {trailing}
    </View>
  );
}

export function CaptionedGroup({ caption, children }: { caption: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <Text variant="callout" color="secondaryText" role="heading" maxFontSizeMultiplier={1.5}>
        {caption}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.gutter },
  controlRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  pickers: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
  },
  group: { gap: spacing.tiny },
});
