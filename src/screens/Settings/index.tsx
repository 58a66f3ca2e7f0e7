import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountGate } from '@/components/AccountGate';
import { SafetyNotice } from '@/components/SafetyNotice';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { spacing } from '@/themes/tokens';

import { AccountSection } from './AccountSection';
import { PlanSection } from './PlanSection';
import { PreferenceSections } from './PreferenceSections';
import { SignInCard } from './SignInCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLegalPage = useOpenLegalPage();

  return (
    <Screen header="tab" title={t('settings.title')} contentStyle={styles.content}>
      <AccountGate fallback={<SignInCard />}>
        <PlanSection />
      </AccountGate>
      <PreferenceSections />
      <AccountGate>
        <AccountSection />
      </AccountGate>
      <ListSection title={t('settings.about.title')}>
        <ListRow
          icon={FileText}
          title={t('settings.about.terms')}
          onPress={() => openLegalPage('terms')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('settings.about.privacy')}
          onPress={() => openLegalPage('privacy')}
        />
        <ListRow
          icon={HeartHandshake}
          title={t('settings.about.acknowledgements')}
          onPress={() => navigation.navigate('Acknowledgements')}
        />
      </ListSection>
      <SafetyNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.section },
});
