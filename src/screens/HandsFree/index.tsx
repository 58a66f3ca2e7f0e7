import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CreditBalancePill } from '@/components/CreditBalancePill';
import { EdgeFades } from '@/components/ui/EdgeFades';
import { MicrophonePermissionPrompt } from '@/components/MicrophonePermissionPrompt';
import { Screen } from '@/components/ui/Screen';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { isSessionActive } from '@/lib/handsFree/reducer';
import { createAccountMachine } from '@/stores/handsFree/accountMachine';
import { usePreference } from '@/stores/preferencesStore';
import { useAccountScope } from '@/stores/scopeContext';
import { spacing } from '@/themes/tokens';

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
  const hasSpeechFailed = useStore(store, ({ notice }) => notice === 'speechFailed');
  const hasVoiceReplies = usePreference('voiceReplies');
  const scrollView = useRef<ScrollView>(null);
  useKeepAwake(useStore(store, ({ phase }) => isSessionActive(phase)));
  useFocusEffect(machine.open);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [exchange]);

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
    <Screen {...headerProps} layout="fill" footer={<Footer machine={machine} />}>
      <EdgeFades>
        <ScrollView
          ref={scrollView}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {exchange ? (
            <ExchangeView
              exchange={exchange}
              cardIndex={cardIndex}
              isSpoken={hasVoiceReplies && !hasSpeechFailed}
            />
          ) : (
            <Introduction />
          )}
        </ScrollView>
      </EdgeFades>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.small },
});
