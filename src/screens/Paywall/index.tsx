import { hasTutorAccess, sumCredits, TURN_COSTS } from '@fretside/core';
import Gift from 'lucide-react-native/icons/gift';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PurchaseNotice } from '@/components/PurchaseNotice';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';
import { useAccountStore } from '@/stores/accountStore';
import { useAppScope } from '@/stores/scopeContext';
import { spacing } from '@/themes/tokens';

import { LegalLinks } from './LegalLinks';
import { Benefits } from './Benefits';
import { PlanOption } from './PlanOption';
import { usePlanPurchase } from './usePlanPurchase';

export function PaywallScreen() {
  const { t } = useTranslation();
  const { billing } = useAppScope().services;
  const profile = useAccountStore((state) => state.profile);
  const currentPlanId =
    profile && hasTutorAccess(profile.entitlement) ? profile.entitlement.planId : null;
  const waitingCreditCount = profile && !currentPlanId ? sumCredits(profile.balance) : 0;

  const plans = useAsyncValue(useCallback(() => billing.getPlans(), [billing]));
  const [chosenPlanId, setChosenPlanId] = useState<string | null>(null);
  const selectedPlanId = chosenPlanId ?? plans.value?.find(({ id }) => id !== currentPlanId)?.id;
  const selectedPlan = plans.value?.find(({ id }) => id === selectedPlanId);
  const selectedPrice =
    selectedPlan &&
    t('paywall.planPrice', {
      price: selectedPlan.localizedPrice,
      period: t(`paywall.periods.${selectedPlan.period}`),
    });
  const purchase = usePlanPurchase(currentPlanId);
  const restoration = useRestorePurchases();

  return (
    <Screen
      header="close"
      actions={
        <Button
          variant="plain"
          isCompact
          label={t('paywall.restore')}
          isLoading={restoration.isRunning}
          onPress={restoration.runAction}
          style={styles.restore}
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          <PurchaseNotice status={purchase.status} error={purchase.error} />
          {plans.error === null && (
            <Button
              label={t(currentPlanId ? 'paywall.switchPlan' : 'paywall.subscribe')}
              detail={selectedPrice}
              isDisabled={!selectedPlanId || selectedPlanId === currentPlanId}
              isLoading={purchase.isRunning}
              onPress={() => selectedPlanId && purchase.runAction(selectedPlanId)}
            />
          )}
          <LegalLinks />
        </>
      }
    >
      <Benefits />
      {waitingCreditCount > 0 && (
        <Notice icon={Gift} text={t('paywall.waitingCredits', { count: waitingCreditCount })} />
      )}
      {plans.error !== null && (
        <ErrorState
          title={t('paywall.plansUnavailable')}
          error={plans.error}
          onRetry={plans.reload}
        />
      )}
      {plans.error === null && !plans.value && <LoadingState />}
      {plans.value && (
        <View role="radiogroup" style={styles.plans}>
          {plans.value.map((plan) => (
            <PlanOption
              key={plan.id}
              plan={plan}
              isCurrent={plan.id === currentPlanId}
              isSelected={plan.id === selectedPlanId}
              onSelect={() => setChosenPlanId(plan.id)}
            />
          ))}
          <Text variant="caption" color="secondaryText">
            {t('common.turnCosts', TURN_COSTS)} {t('paywall.creditExpiry')}
          </Text>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  restore: { paddingHorizontal: 0 },
  content: { paddingTop: spacing.tiny, paddingBottom: spacing.small },
  plans: { gap: spacing.small },
});
