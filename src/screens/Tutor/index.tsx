import { hasTutorAccess } from '@fretside/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountGate } from '@/components/AccountGate';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useAccountStore } from '@/stores/accountStore';
import { useChatStore } from '@/stores/tutor/chatStore';
import { useTutorSpeechStore } from '@/stores/tutor/tutorSpeechStore';

import { LockedTutor } from './LockedTutor';
import { SubscriberTutor } from './SubscriberTutor';
import { VisitorTutor } from './VisitorTutor';

function AccountTutor() {
  const { t } = useTranslation();
  const entitlementStatus = useAccountStore((state) => state.profile?.entitlement.status);
  const loadError = useAccountStore((state) => state.loadError);
  const refreshAccount = useAccountStore((state) => state.refreshAccount);
  const isRestoring = useChatStore((state) => state.isRestoring);
  const stopSpeech = useTutorSpeechStore((state) => state.stopSpeech);
  useFocusEffect(useCallback(() => stopSpeech, [stopSpeech]));

  if (entitlementStatus === undefined || isRestoring) {
    return (
      <Screen header="tab" title={t('common.tabs.Tutor')}>
        {loadError === null || isRestoring ? (
          <LoadingState />
        ) : (
          <ErrorState
            title={t('chat.accountFailed')}
            error={loadError}
            onRetry={() => void refreshAccount()}
          />
        )}
      </Screen>
    );
  }
  return hasTutorAccess({ status: entitlementStatus }) ? (
    <SubscriberTutor isInGrace={entitlementStatus === 'grace'} />
  ) : (
    <LockedTutor isExpired={entitlementStatus === 'expired'} />
  );
}

export function TutorScreen() {
  return (
    <AccountGate fallback={<VisitorTutor />}>
      <AccountTutor />
    </AccountGate>
  );
}
