import { LOGIN_CODE_LENGTH, LOGIN_CODE_LIFETIME_MINUTES } from '@fretside/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getErrorText } from '@/locales/i18n';
import { useToastStore } from '@/stores/toastStore';

import { CodeInput } from './CodeInput';
import { Introduction } from './Introduction';
import { ResendButton } from './ResendButton';

interface CodeStepProps {
  email: string;
  resendTimeMs: number;
  onVerify: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
}

export function CodeStep({ email, resendTimeMs, onVerify, onResend }: CodeStepProps) {
  const { t } = useTranslation();
  const showToast = useToastStore((state) => state.showToast);
  const [code, setCode] = useState('');
  const verification = useAsyncAction(onVerify);
  const resending = useAsyncAction(async () => {
    verification.clearError();
    await onResend();
    setCode('');
    showToast(t('signIn.resent'));
  });
  const error = verification.error ?? resending.error;

  function changeCode(nextCode: string) {
    if (nextCode === code) return;
    setCode(nextCode);
    verification.clearError();
    resending.clearError();
    if (nextCode.length === LOGIN_CODE_LENGTH) verification.runAction(nextCode);
  }

  return (
    <Screen
      hasTextInput
      footer={
        <Button
          label={t('common.signIn')}
          isDisabled={code.length < LOGIN_CODE_LENGTH}
          isLoading={verification.isRunning}
          onPress={() => verification.runAction(code)}
        />
      }
    >
      <Introduction
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', {
          email,
          length: LOGIN_CODE_LENGTH,
          minutes: LOGIN_CODE_LIFETIME_MINUTES,
        })}
      />
      <CodeInput code={code} hasError={verification.error !== null} onChange={changeCode} />
      {error !== null && <Notice tone="danger" text={getErrorText(error)} />}
      <ResendButton
        key={resendTimeMs}
        resendTimeMs={resendTimeMs}
        isLoading={resending.isRunning}
        onPress={resending.runAction}
      />
    </Screen>
  );
}
