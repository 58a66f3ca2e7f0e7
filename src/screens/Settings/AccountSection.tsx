import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { useManagePlan } from '@/hooks/useManagePlan';
import { getErrorText } from '@/locales/i18n';
import { useAccountStore } from '@/stores/accountStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useToastStore } from '@/stores/toastStore';

export function AccountSection() {
  const { t } = useTranslation();
  const profile = useAccountStore((state) => state.profile);
  const signOut = useSessionStore((state) => state.signOut);
  const deleteAccount = useSessionStore((state) => state.deleteAccount);
  const showToast = useToastStore((state) => state.showToast);
  const management = useManagePlan();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  // A plan on billing hold has expired here, yet the store may still charge for it.
  const mayBeBilled = !profile || profile.entitlement.status !== 'none';

  return (
    <View>
      <ListSection title={t('settings.account.title')}>
        {profile && <ListRow icon={Mail} title={profile.email} />}
        <ListRow
          icon={LogOut}
          title={t('settings.account.signOut')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={Trash}
          title={t('settings.account.delete')}
          isDestructive
          onPress={() => setOpenSheet('delete')}
        />
      </ListSection>
      <ConfirmSheet
        title={t('settings.account.signOutTitle')}
        message={t('settings.account.signOutMessage')}
        confirmLabel={t('settings.account.signOut')}
        isOpen={openSheet === 'signOut'}
        onConfirm={signOut}
        onClose={closeSheet}
      />
      <ConfirmSheet
        title={t('settings.account.deleteTitle')}
        message={t('settings.account.deleteMessage')}
        confirmLabel={t('settings.account.deleteConfirm')}
        isOpen={openSheet === 'delete'}
        onConfirm={() => deleteAccount().then(() => showToast(t('settings.account.deleted')))}
        onClose={closeSheet}
      >
        {mayBeBilled && (
          <>
            <Notice tone="warning" text={t('settings.account.deleteBillingWarning')} />
            <Button
              variant="secondary"
              label={t('settings.plan.manage')}
              onPress={management.runAction}
            />
          </>
        )}
        {management.error !== null && (
          <Notice tone="danger" text={getErrorText(management.error)} />
        )}
      </ConfirmSheet>
    </View>
  );
}
