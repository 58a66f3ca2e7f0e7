import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CreditBalancePill } from '@/components/CreditBalancePill';
import { MicrophonePermissionPrompt } from '@/components/MicrophonePermissionPrompt';
import { Screen } from '@/components/ui/Screen';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { isSessionActive } from '@/lib/handsFree/reducer';
import { createAccountMachine } from '@/stores/handsFree/accountMachine';
import { useAccountScope } from '@/stores/scopeContext';

import { ExchangeView } from './ExchangeView';
import { Footer } from './Footer';
import { Introduction } from './Introduction';

export function HandsFreeScreen() {
  const { t } = useTranslation();
  const account = useAccountScope();
  const [machine] = useState(() => createAccountMachine(account));
  const { store, dispatch } = machine;
  const exchange = useStore(store, (state) => state.exchange);
  const cardIndex = useStore(store, (state) => state.cardIndex);
  const isPermissionDenied = useStore(
    store,
    ({ phase }) => phase.type === 'ended' && phase.reason === 'permissionDenied',
  );
  useKeepAwake(useStore(store, ({ phase }) => isSessionActive(phase)));
  useFocusEffect(machine.open);

  const headerProps = {
    header: 'close',
    title: t('handsFree.title'),
    actions: <CreditBalancePill />,
  } as const;

  if (isPermissionDenied) {
    return (
      <Screen {...headerProps}>
        <MicrophonePermissionPrompt
          purpose="voice"
          onGranted={() => dispatch({ type: 'resumePressed' })}
        />
      </Screen>
    );
  }

  return (
    <Screen {...headerProps} footer={<Footer machine={machine} />}>
      {exchange ? <ExchangeView exchange={exchange} cardIndex={cardIndex} /> : <Introduction />}
    </Screen>
  );
}
