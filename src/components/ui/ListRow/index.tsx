import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  trailing,
  onPress,
  isDestructive,
  isLoading,
}: ListRowProps) {
  const { colors } = useTheme();
  const color = isDestructive ? 'dangerText' : 'text';
  const chevron = onPress && <ChevronRight size={18} color={colors.secondaryText} />;
  const content = (
    <>
      {Icon && <Icon size={20} color={colors[color]} />}
      <View style={styles.texts}>
        <Text color={color}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {isLoading ? <ActivityIndicator color={colors.secondaryText} /> : (trailing ?? chevron)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1, paddingVertical: 10 },
});
