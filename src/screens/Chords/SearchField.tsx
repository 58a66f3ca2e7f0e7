import { MAX_CHORD_QUERY_LENGTH } from '@fretside/core';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { fontFamilies, radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

interface SearchFieldProps {
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Search size={18} color={colors.secondaryText} />
      <TextInput
        aria-label={t('chords.search')}
        placeholder={t('chords.searchPlaceholder')}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_CHORD_QUERY_LENGTH}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          color="secondaryText"
          label={t('chords.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.tiny,
    borderRadius: radii.round,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
