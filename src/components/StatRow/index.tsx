import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/themes/tokens';

interface StatRowProps {
  stats: readonly { label: string; value: string | number }[];
}

/** Large figures side by side, each above its label. */
export function StatRow({ stats }: StatRowProps) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
          <Text variant="headline" isTabular isCentered>
            {value}
          </Text>
          <Text variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.6}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.small },
  stat: { flex: 1 },
});
