import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getErrorText } from '@/locales/i18n';
import { playHaptic } from '@/services/haptics';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isOpen: boolean;
  /** The sheet closes when this resolves, and shows the error if it rejects. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isOpen,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { runAction, isRunning, error, clearError } = useAsyncAction(async () => {
    playHaptic('warning');
    await onConfirm();
    onClose();
  });

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} onClosed={clearError}>
      <Text color="secondaryText">{message}</Text>
      {children}
      {error !== null && <Notice tone="danger" text={getErrorText(error)} />}
      <Button
        variant="destructive"
        label={confirmLabel}
        isLoading={isRunning}
        onPress={runAction}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
