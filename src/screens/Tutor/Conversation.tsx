import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { RetryNotice } from '@/components/RetryNotice';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/stores/connectivityStore';
import { useAccountScope } from '@/stores/scopeContext';
import { useChatStore } from '@/stores/tutor/chatStore';
import { createMessageLists } from '@/stores/tutor/messageLists';
import { spacing } from '@/themes/tokens';

import { MessageList } from './MessageList';
import { listMessageRows } from './messageRows';

interface ConversationProps {
  conversationId: string;
  /** Shown if the conversation has neither a message nor a pending question. */
  emptyContent: ReactNode;
}

export function Conversation({ conversationId, emptyContent }: ConversationProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const list = useAccountScope().getInstance(createMessageLists).getList(conversationId);
  const { items, hasNextPage, loadError, nextPageError, refresh, loadNextPage } = useStore(list);
  const pendingTurns = useChatStore(
    useShallow((state) =>
      state.pendingTurns.filter((turn) => turn.conversationId === conversationId),
    ),
  );
  const rows = useMemo(() => listMessageRows(items ?? [], pendingTurns), [items, pendingTurns]);

  function renderEarlierPageStatus() {
    if (!hasNextPage) return null;
    if (!isOnline) return <Notice text={t('chat.earlierOffline')} style={styles.notice} />;
    if (nextPageError === null) return <LoadingState />;
    return (
      <RetryNotice text={t('chat.earlierFailed')} onRetry={loadNextPage} style={styles.notice} />
    );
  }

  if (rows.length > 0) {
    return (
      <>
        {loadError !== null && isOnline && (
          <RetryNotice text={t('chat.latestFailed')} onRetry={refresh} style={styles.notice} />
        )}
        <MessageList
          conversationId={conversationId}
          rows={rows}
          header={renderEarlierPageStatus()}
          onStartReached={() => void loadNextPage()}
        />
      </>
    );
  }
  if (items !== null) return emptyContent;
  if (loadError === null) return <LoadingState />;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.failure}>
      {isOnline ? (
        <ErrorState
          title={t('chat.messagesFailed')}
          error={loadError}
          onRetry={() => void refresh()}
        />
      ) : (
        <EmptyState
          icon={WifiOff}
          title={t('chat.messagesNotCopied')}
          message={t('chat.messagesNotCopiedHint')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.tiny },
  failure: { flexGrow: 1 },
});
