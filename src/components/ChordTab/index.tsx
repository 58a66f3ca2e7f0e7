import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { accentColors, sizes } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

interface ChordTabProps {
  name: string;
  caption: string;
  isSelected?: boolean;
  isSounding?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A chord's name above its numeral. Tabs in a row share its width. */
export function ChordTab({ name, caption, isSelected, isSounding, onPress, style }: ChordTabProps) {
  const { colors } = useTheme();
  const restingLook = isSelected
    ? { fill: colors.text, name: colors.invertedText, caption: colors.invertedText }
    : { fill: colors.fill, name: colors.text, caption: colors.secondaryText };
  const look = isSounding
    ? { fill: accentColors.sounding, name: accentColors.label, caption: accentColors.label }
    : restingLook;

  return (
    <Touchable
      label={`${name}, ${caption}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, { backgroundColor: look.fill }, style]}
    >
      <Text
        variant="label"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
        style={{ color: look.name }}
      >
        {name}
      </Text>
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={[styles.caption, { color: look.caption }]}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 12,
    borderCurve: 'continuous',
  },
  caption: { fontSize: 11, lineHeight: 14 },
});
