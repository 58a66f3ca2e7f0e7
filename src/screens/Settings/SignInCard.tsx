import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/themes/tokens';

export function SignInCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Logo size={56} />
        <View style={styles.texts}>
          <Text variant="title">{t('settings.visitorTitle')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('settings.visitorMessage')}
          </Text>
        </View>
      </View>
      <Button isCompact label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  texts: { flex: 1, gap: 2 },
});
