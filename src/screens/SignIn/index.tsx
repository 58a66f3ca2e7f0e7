import { LOGIN_CODE_RESEND_SECONDS } from '@fretside/core';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '@/navigation/routes';
import { needsPlan } from '@/stores/accountStore';
import { useAppScope } from '@/stores/scopeContext';
import { useSessionStore } from '@/stores/sessionStore';
import { useToastStore } from '@/stores/toastStore';

import { CodeStep } from './CodeStep';
import { type CodeRequest, EmailStep } from './EmailStep';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { backend } = useAppScope().services;
  const signIn = useSessionStore((state) => state.signIn);
  const isSignedIn = useSessionStore((state) => state.account !== null);
  const showToast = useToastStore((state) => state.showToast);
  const [request, setRequest] = useState<CodeRequest>({ email: '', inviteCode: null });
  const [isAwaitingCode, setIsAwaitingCode] = useState(false);
  const [resendTimeMs, setResendTimeMs] = useState(0);

  // Going back from the code, by any means, returns to the address.
  usePreventRemove(isAwaitingCode && !isSignedIn, () => setIsAwaitingCode(false));

  function showCodeStep(nextRequest: CodeRequest) {
    setRequest(nextRequest);
    setIsAwaitingCode(true);
  }

  async function sendCode(nextRequest: CodeRequest) {
    await backend.callFunction('requestCode', nextRequest);
    setResendTimeMs(Date.now() + LOGIN_CODE_RESEND_SECONDS * 1000);
    showCodeStep(nextRequest);
  }

  async function verifyCode(code: string) {
    const { account, inviteOutcome } = await signIn(request.email, code);
    if (inviteOutcome === 'invalid' || inviteOutcome === 'already_used') {
      showToast(t(`signIn.inviteOutcomes.${inviteOutcome}`));
    }
    navigation.popTo('Tabs', { screen: 'Tutor' });
    if (needsPlan(account)) navigation.navigate('Paywall');
  }

  if (!isAwaitingCode) {
    return <EmailStep initialRequest={request} onSend={sendCode} onSkipSending={showCodeStep} />;
  }
  return (
    <CodeStep
      email={request.email}
      resendTimeMs={resendTimeMs}
      onVerify={verifyCode}
      onResend={() => sendCode(request)}
    />
  );
}
