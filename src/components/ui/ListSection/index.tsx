import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { Card } from '../Card';
import { Text } from '../Text';

interface ListSectionProps {
  title?: string;
  /** One row per child. */
  children: ReactNode;
}

export function ListSection({ title, children }: ListSectionProps) {
  const { colors } = useTheme();
  const separator = { borderTopWidth: 1, borderTopColor: colors.border };

  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="section" role="heading">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, rowIndex) => (
          <View key={rowIndex} style={rowIndex > 0 && separator}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  card: { paddingVertical: 0, paddingHorizontal: spacing.card },
});
