import { type PlanStatus, sumCredits, TURN_COSTS } from '@fretside/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PurchaseNotice } from '@/components/PurchaseNotice';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { formatDayAndMonth } from '@/lib/formatDate';
import type { TopUpPack } from '@/services/billing/types';
import { playHaptic } from '@/services/haptics';
import { createPurchaseActions, type PurchaseStatus } from '@/stores/purchaseActions';
import { useAccountScope } from '@/stores/scopeContext';
import { useToastStore } from '@/stores/toastStore';
import type { TopUpReason } from '@/stores/topUpStore';

import { PackRow } from './PackRow';

interface TopUpOfferProps {
  planStatus: PlanStatus;
  reason: TopUpReason;
  onPurchased: () => void;
}

export function TopUpOffer({
  planStatus: { entitlement, balance },
  reason,
  onPurchased,
}: TopUpOfferProps) {
  const { t } = useTranslation();
  const account = useAccountScope();
  const { billing } = account.app.services;
  const showToast = useToastStore((state) => state.showToast);
  const packs = useAsyncValue(useCallback(() => billing.getTopUpPacks(), [billing]));
  const [chosenPackId, setChosenPackId] = useState<string | null>(null);
  const [status, setStatus] = useState<PurchaseStatus | null>(null);

  const purchase = useAsyncAction(async (pack: TopUpPack) => {
    setChosenPackId(pack.id);
    setStatus(null);
    const nextStatus = await account.getInstance(createPurchaseActions).buyTopUp(pack.id);
    setStatus(nextStatus);
    if (nextStatus !== 'purchased') return;
    playHaptic('success');
    showToast(t('topUp.added', { credits: t('common.credits', { count: pack.credits }) }));
    onPurchased();
  });

  const creditCount = sumCredits(balance);
  const { renewsAt, monthlyCredits } = entitlement;
  const hasNextGrant =
    entitlement.status === 'active' && entitlement.willRenew && renewsAt !== null;

  return (
    <>
      <Text color="secondaryText">
        {t(`topUp.reasons.${reason}`, {
          credits: t('common.credits', { count: creditCount }),
          balance: creditCount,
          cost: TURN_COSTS.voice,
        })}
      </Text>
      {packs.error !== null && (
        <ErrorState
          title={t('topUp.packsUnavailable')}
          error={packs.error}
          onRetry={packs.reload}
        />
      )}
      {packs.error === null && !packs.value && <LoadingState />}
      {packs.value?.map((pack) => (
        <PackRow
          key={pack.id}
          pack={pack}
          isBuying={purchase.isRunning && pack.id === chosenPackId}
          onBuy={() => purchase.runAction(pack)}
        />
      ))}
      <PurchaseNotice status={status} error={purchase.error} />
      <Text variant="caption" color="secondaryText">
        {t('topUp.terms')}{' '}
        {hasNextGrant &&
          t('topUp.nextGrant', { count: monthlyCredits, date: formatDayAndMonth(renewsAt) })}
      </Text>
    </>
  );
}
