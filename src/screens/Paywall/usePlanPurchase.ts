import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { playHaptic } from '@/services/haptics';
import { createAccountStore } from '@/stores/accountStore';
import { createPurchaseActions, type PurchaseStatus } from '@/stores/purchaseActions';
import { useAccountScope } from '@/stores/scopeContext';
import { useToastStore } from '@/stores/toastStore';

/** Buys a plan, and opens the tutor when the plan changes: by purchase, restore or a late payment. */
export function usePlanPurchase(currentPlanId: string | null) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccountScope();
  const showToast = useToastStore((state) => state.showToast);
  const [initialPlanId] = useState(currentPlanId);
  const [status, setStatus] = useState<PurchaseStatus | null>(null);

  useEffect(() => {
    if (currentPlanId === null || currentPlanId === initialPlanId) return;
    playHaptic('success');
    navigation.navigate('Tabs', { screen: 'Tutor' }, { pop: true });
  }, [currentPlanId, initialPlanId, navigation]);

  const action = useAsyncAction(async (planId: string) => {
    setStatus(null);
    const nextStatus = await account.getInstance(createPurchaseActions).buyPlan(planId);
    setStatus(nextStatus);

    const { profile } = account.getInstance(createAccountStore).getState();
    const isScheduledDowngrade =
      nextStatus === 'purchased' && profile?.entitlement.planId !== planId;
    if (!isScheduledDowngrade) return;
    showToast(t('paywall.switchScheduled'));
    // After the user has closed the paywall, this would close another screen.
    if (navigation.isFocused()) navigation.goBack();
  });

  return { ...action, status };
}
