import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { useAccountStore } from '@/stores/accountStore';
import { useTopUpStore } from '@/stores/topUpStore';

import { TopUpOffer } from './TopUpOffer';

export function TopUpSheet() {
  const { t } = useTranslation();
  const profile = useAccountStore((state) => state.profile);
  const { isOpen, reason, closeTopUp } = useTopUpStore((state) => state);

  return (
    <Sheet title={t('topUp.title')} isOpen={isOpen} onClose={closeTopUp}>
      {profile && <TopUpOffer planStatus={profile} reason={reason} onPurchased={closeTopUp} />}
    </Sheet>
  );
}
