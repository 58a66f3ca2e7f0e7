import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getErrorText } from '@/locales/i18n';
import type { PurchaseStatus } from '@/stores/purchaseActions';

/** Says why the last purchase has granted nothing. A cancelled one needs no message. */
export function PurchaseNotice({
  status,
  error,
}: {
  status: PurchaseStatus | null;
  error: unknown;
}) {
  const { t } = useTranslation();
  if (error !== null) return <Notice tone="danger" text={getErrorText(error)} />;
  if (status === 'pending') return <Notice icon={Clock} text={t('paywall.purchasePending')} />;
  if (status === 'unconfirmed')
    return <Notice tone="warning" text={t('paywall.purchaseUnconfirmed')} />;
  return null;
}
