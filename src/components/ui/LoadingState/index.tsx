import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={colors.secondaryText}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.section },
});
