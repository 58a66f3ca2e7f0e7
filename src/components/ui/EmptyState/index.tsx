import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { Button } from '../Button';
import { Text } from '../Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Fills the space of content that is empty, locked or failed, and says what to do next. */
export function EmptyState({ icon: Icon, title, message, action }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors.fill }]}>
        <Icon size={30} color={colors.text} />
      </View>
      <Text variant="section" role="heading" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.section,
  },
  badge: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.small,
    borderRadius: 36,
  },
  message: { maxWidth: 320 },
  action: { minWidth: 180, marginTop: spacing.medium },
});
