import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { HandsFreeStatus } from '@/stores/handsFree/handsFreeStatusStore';
import { accentColors, radii, sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** Says whether hands-free is listening, where its own screen is covered. */
export function HandsFreeBadge({ title, isListening }: HandsFreeStatus) {
  const { colors } = useTheme();
  const Icon = isListening ? Mic : MicOff;
  const color = isListening ? accentColors.label : colors.text;
  const backgroundColor = isListening ? accentColors.tone : colors.fill;

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon size={20} color={color} />
      <Text variant="section" maxFontSizeMultiplier={1.15} style={{ color }}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.round,
  },
});
