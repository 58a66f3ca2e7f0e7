import { LOGIN_CODE_LENGTH } from '@fretside/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Keeps the digits only. Digits typed or pasted after a complete code start a new one. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isAppended = digits.length > LOGIN_CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isAppended ? previousCode.length : 0).slice(0, LOGIN_CODE_LENGTH);
}

/** One box per digit, under an invisible text field that takes typing, pasting and autofill. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function getBorderColor(digitIndex: number): string {
    if (hasError) return colors.dangerText;
    return digitIndex === code.length ? colors.text : colors.fill;
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: LOGIN_CODE_LENGTH }, (_, digitIndex) => (
          <View
            key={digitIndex}
            style={[
              styles.box,
              { backgroundColor: colors.fill, borderColor: getBorderColor(digitIndex) },
            ]}
          >
            <Text variant="headline">{code[digitIndex]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        onChangeText={(text) => onChange(extractCode(text, code))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.small },
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
