import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PickerButtonProps {
  caption: string;
  value: string;
  onPress: () => void;
}

export function PickerButton({ caption, value, onPress }: PickerButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      label={t('common.pickerLabel', { caption, value })}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, { borderColor: colors.strongBorder }]}>
        <Text variant="callout" color="secondaryText" maxFontSizeMultiplier={1.5}>
          {caption}
        </Text>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.value}>
          {value}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  value: { flexShrink: 1 },
});
