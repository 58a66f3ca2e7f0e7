import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/stores/connectivityStore';
import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** Says "Offline" while there is no connection. It has its own gutter. */
export function OfflineBanner({ hint }: { hint: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : t('common.offline'));
  if (isOnline) return null;

  return (
    <View style={[styles.banner, { backgroundColor: colors.fill }]}>
      <WifiOff size={16} color={colors.warningText} />
      <Text variant="label" color="warningText" maxFontSizeMultiplier={1.4}>
        {t('common.offline')}
      </Text>
      <Text variant="callout" color="secondaryText" maxFontSizeMultiplier={1.4} style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.tiny,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  hint: { flex: 1 },
});
