import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { Button } from '../Button';
import { Text } from '../Text';

const TONES = {
  info: { icon: Info, color: 'text' },
  warning: { icon: TriangleAlert, color: 'warningText' },
  danger: { icon: CircleAlert, color: 'dangerText' },
} as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message: a banner, a warning or a failure. */
export function Notice({ text, tone = 'info', icon, action, style }: NoticeProps) {
  const { colors } = useTheme();
  const { icon: defaultIcon, color } = TONES[tone];
  const Icon = icon ?? defaultIcon;
  useAnnouncement(tone === 'info' ? undefined : text);

  return (
    <View style={[styles.notice, { backgroundColor: colors.fill }, style]}>
      <Icon size={18} color={colors[color]} />
      <Text variant="callout" color={color} style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="plain" isCompact {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  text: { flex: 1, paddingVertical: spacing.medium },
  action: { maxWidth: '45%', paddingHorizontal: spacing.tiny },
});
