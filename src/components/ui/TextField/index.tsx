import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { fontFamilies, radii, sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { Text } from '../Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  errorText?: string;
  hintText?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, errorText, hintText, style, ...props }: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.text : colors.fill;
  const borderColor = errorText ? colors.dangerText : idleBorderColor;
  const footnote = errorText ?? hintText;
  useAnnouncement(errorText);

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.fill, borderColor },
          style,
        ]}
        {...props}
      />
      {footnote !== undefined && (
        <Text variant="caption" color={errorText ? 'dangerText' : 'secondaryText'}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.medium,
    borderWidth: 1.5,
    borderRadius: radii.field,
    borderCurve: 'continuous',
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
});
