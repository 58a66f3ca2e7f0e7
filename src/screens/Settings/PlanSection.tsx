import { hasTutorAccess } from '@fretside/core';
import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { LoadingState } from '@/components/ui/LoadingState';
import { RetryNotice } from '@/components/RetryNotice';
import { useManagePlan } from '@/hooks/useManagePlan';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';
import { getErrorText } from '@/locales/i18n';
import { useAccountStore } from '@/stores/accountStore';

import { PlanSummary } from './PlanSummary';

export function PlanSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, loadError, refreshAccount } = useAccountStore((state) => state);
  const restoration = useRestorePurchases();
  const management = useManagePlan();

  if (!profile && loadError === null) return <LoadingState />;
  if (!profile)
    return <RetryNotice text={t('settings.accountUnavailable')} onRetry={refreshAccount} />;

  return (
    <ListSection title={t('settings.plan.title')}>
      <PlanSummary planStatus={profile} />
      {hasTutorAccess(profile.entitlement) && (
        <ListRow
          icon={ArrowUpDown}
          title={t('settings.plan.change')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <ListRow
        icon={CreditCard}
        title={t('settings.plan.manage')}
        subtitle={management.error === null ? undefined : getErrorText(management.error)}
        isLoading={management.isRunning}
        onPress={management.runAction}
      />
      <ListRow
        icon={RotateCcw}
        title={t('settings.plan.restore')}
        isLoading={restoration.isRunning}
        onPress={restoration.runAction}
      />
    </ListSection>
  );
}
