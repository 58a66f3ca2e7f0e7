import { REPORT_REASONS } from '@fretside/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getErrorText } from '@/locales/i18n';
import { useAppScope } from '@/stores/scopeContext';
import { useToastStore } from '@/stores/toastStore';

type ReportReason = (typeof REPORT_REASONS)[number];

interface ReportSheetProps {
  conversationId: string;
  /** The answer to report. Null closes the sheet. */
  messageId: string | null;
  onClose: () => void;
}

export function ReportSheet({ conversationId, messageId, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const { backend } = useAppScope().services;
  const showToast = useToastStore((state) => state.showToast);
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const { runAction, isRunning, error, clearError } = useAsyncAction(
    async (reason: ReportReason) => {
      if (messageId === null) return;
      setSelectedReason(reason);
      await backend.callFunction('reportMessage', { conversationId, messageId, reason });
      onClose();
      showToast(t('chat.report.thanks'));
    },
  );

  return (
    <Sheet
      title={t('chat.report.title')}
      isOpen={messageId !== null}
      onClose={onClose}
      onClosed={clearError}
    >
      <Text color="secondaryText">{t('chat.report.hint')}</Text>
      <ListSection>
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={t(`chat.report.reasons.${reason}`)}
            isLoading={isRunning && reason === selectedReason}
            onPress={() => runAction(reason)}
          />
        ))}
      </ListSection>
      {error !== null && <Notice tone="danger" text={getErrorText(error)} />}
    </Sheet>
  );
}
