import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, sizes, spacing } from '@/themes/tokens';
import { useFontScale } from '@/themes/useFontScale';
import { useTheme } from '@/themes/useTheme';

import { Button } from '../Button';
import { Text } from '../Text';

const TONES = {
  info: { icon: Info, color: 'text' },
  warning: { icon: TriangleAlert, color: 'warningText' },
  danger: { icon: CircleAlert, color: 'dangerText' },
} as const;

/** Above this text size an action leaves the text too narrow a column, so it goes below. */
const MAX_INLINE_FONT_SCALE = 1.3;
const MAX_FONT_SCALE = 1.6;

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
  const isStacked = useFontScale() > MAX_INLINE_FONT_SCALE;
  useAnnouncement(tone === 'info' ? undefined : text);

  return (
    <View style={[styles.notice, { backgroundColor: colors.fill }, style]}>
      <Icon size={18} color={colors[color]} />
      <View style={[styles.content, !isStacked && styles.inlineContent]}>
        <Text
          variant="callout"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.text, !isStacked && styles.inlineText]}
        >
          {text}
        </Text>
        {action && (
          <Button
            variant="plain"
            isCompact
            {...action}
            style={isStacked ? styles.stackedAction : styles.inlineAction}
          />
        )}
      </View>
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
  content: { flex: 1 },
  inlineContent: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { paddingVertical: spacing.medium },
  inlineText: { flex: 1 },
  stackedAction: { alignSelf: 'flex-start', marginTop: -spacing.medium, paddingHorizontal: 0 },
  inlineAction: { maxWidth: '45%', paddingHorizontal: spacing.tiny },
});
