import { emailSchema, getErrorCode, inviteCodeSchema } from '@fretside/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getErrorText } from '@/locales/i18n';

import { Introduction } from './Introduction';

export interface CodeRequest {
  email: string;
  inviteCode: string | null;
}

interface EmailStepProps {
  initialRequest: CodeRequest;
  onSend: (request: CodeRequest) => Promise<void>;
  /** For a user who cannot get another code yet, but has the last one. */
  onSkipSending: (request: CodeRequest) => void;
}

export function EmailStep({ initialRequest, onSend, onSkipSending }: EmailStepProps) {
  const { t } = useTranslation();
  const [emailText, setEmailText] = useState(initialRequest.email);
  const [inviteText, setInviteText] = useState(initialRequest.inviteCode ?? '');
  const [malformedField, setMalformedField] = useState<'email' | 'invite' | null>(null);
  const sending = useAsyncAction(onSend);

  const errorCode = sending.error === null ? null : getErrorCode(sending.error);
  const isInviteInvalid = malformedField === 'invite' || errorCode === 'invite_invalid';

  function submitForm(typedInvite: string, onValid: (request: CodeRequest) => void) {
    const email = emailSchema.safeParse(emailText).data;
    const inviteCode =
      typedInvite.trim() === '' ? null : inviteCodeSchema.safeParse(typedInvite).data;
    if (email === undefined) return setMalformedField('email');
    if (inviteCode === undefined) return setMalformedField('invite');
    setMalformedField(null);
    onValid({ email, inviteCode });
  }

  function editField(setText: (text: string) => void, text: string) {
    setText(text);
    setMalformedField(null);
    sending.clearError();
  }

  const sendCode = () => submitForm(inviteText, sending.runAction);

  function continueWithoutInvite() {
    setInviteText('');
    submitForm('', sending.runAction);
  }

  return (
    <Screen
      header="close"
      hasTextInput
      footer={
        <>
          {errorCode !== null && !isInviteInvalid && (
            <Notice tone="danger" text={getErrorText(sending.error)} />
          )}
          {errorCode === 'rate_limited' && (
            <Button
              variant="secondary"
              label={t('signIn.haveCode')}
              onPress={() => submitForm(inviteText, onSkipSending)}
            />
          )}
          {isInviteInvalid ? (
            <Button label={t('signIn.continueWithoutInvite')} onPress={continueWithoutInvite} />
          ) : (
            <Button label={t('signIn.sendCode')} isLoading={sending.isRunning} onPress={sendCode} />
          )}
        </>
      }
    >
      <Introduction title={t('signIn.emailTitle')} message={t('signIn.emailMessage')} />
      <TextField
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        value={emailText}
        onChangeText={(text) => editField(setEmailText, text)}
        onSubmitEditing={sendCode}
        errorText={malformedField === 'email' ? t('signIn.emailInvalid') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <TextField
        label={t('signIn.inviteLabel')}
        hintText={t('signIn.inviteHint')}
        value={inviteText}
        onChangeText={(text) => editField(setInviteText, text)}
        onSubmitEditing={sendCode}
        errorText={isInviteInvalid ? t('errors.invite_invalid') : undefined}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="send"
      />
    </Screen>
  );
}
