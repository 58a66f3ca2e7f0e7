import { MAX_TITLE_LENGTH } from '@fretside/core';
import { FlashList } from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/OfflineBanner';
import { TextEntrySheet } from '@/components/TextEntrySheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { RetryNotice } from '@/components/RetryNotice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSyncedList } from '@/hooks/useSyncedList';
import type { RootScreenProps } from '@/navigation/routes';
import { useIsOnline } from '@/stores/connectivityStore';
import { useAccountScope } from '@/stores/scopeContext';
import { useChatStore } from '@/stores/tutor/chatStore';
import { createConversationList } from '@/stores/tutor/conversationList';
import { spacing } from '@/themes/tokens';

import { ConversationRow, type RowAction } from './ConversationRow';
import { type ConversationListRow, listRows } from './listRows';

/** A new or updated conversation belongs at the top, in view. */
const SCROLL_ANCHORING = { disabled: true };

export function ConversationsScreen({ navigation }: RootScreenProps<'Conversations'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { list, renameConversation } = useAccountScope().getInstance(createConversationList);
  const { items, hasNextPage, loadError, nextPageError, refresh, loadNextPage } =
    useSyncedList(list);
  const pendingTurns = useChatStore((state) => state.pendingTurns);
  const currentId = useChatStore((state) => state.conversationId);
  const openConversation = useChatStore((state) => state.openConversation);
  const deleteConversation = useChatStore((state) => state.deleteConversation);
  const rows = useMemo(() => listRows(items ?? [], pendingTurns), [items, pendingTurns]);

  // The row outlives its sheet, which still shows the title while it closes.
  const [selectedRow, setSelectedRow] = useState<ConversationListRow | null>(null);
  const [openSheet, setOpenSheet] = useState<RowAction | null>(null);
  const revealedRowRef = useRef<{ id: string; hideActions: () => void }>(null);

  function showInTutor(conversationId: string | null): void {
    openConversation(conversationId);
    navigation.popTo('Tabs', { screen: 'Tutor' });
  }

  function renderRow({ item: row }: { item: ConversationListRow }) {
    return (
      <ConversationRow
        // A recycled row would keep the swipe position of the previous one.
        key={row.id}
        row={row}
        isCurrent={row.id === currentId}
        onOpen={() => showInTutor(row.id)}
        onAction={(action) => {
          setSelectedRow(row);
          setOpenSheet(action);
        }}
        onReveal={(hideActions) => {
          if (revealedRowRef.current?.id !== row.id) revealedRowRef.current?.hideActions();
          revealedRowRef.current = { id: row.id, hideActions };
        }}
      />
    );
  }

  function renderFooter() {
    if (!hasNextPage || !isOnline) return null;
    if (nextPageError === null) return <LoadingState />;
    return (
      <RetryNotice
        text={t('conversations.nextPageFailed')}
        onRetry={loadNextPage}
        style={styles.notice}
      />
    );
  }

  function renderEmptyState() {
    if (items === null && loadError === null) return <LoadingState />;
    if (items === null) {
      const title = t('conversations.loadFailed');
      return <ErrorState title={title} error={loadError} onRetry={() => void refresh()} />;
    }
    return (
      <EmptyState
        icon={MessagesSquare}
        title={t('conversations.emptyTitle')}
        message={t('conversations.emptyMessage')}
        action={{ label: t('conversations.emptyAction'), onPress: () => showInTutor(null) }}
      />
    );
  }

  const newButton = (
    <IconButton
      variant="glass"
      icon={SquarePen}
      label={t('chat.newConversation')}
      onPress={() => showInTutor(null)}
    />
  );

  return (
    <Screen title={t('conversations.title')} layout="fill" actions={newButton}>
      <OfflineBanner hint={t('conversations.offlineHint')} />
      {rows.length > 0 && loadError !== null && isOnline && (
        <RetryNotice
          text={t('conversations.refreshFailed')}
          onRetry={refresh}
          style={styles.notice}
        />
      )}
      {rows.length === 0 ? (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.empty}>
          {renderEmptyState()}
        </ScrollView>
      ) : (
        <FlashList
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={renderRow}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onEndReached={() => void loadNextPage()}
          ListHeaderComponent={
            <Text variant="caption" color="secondaryText" style={styles.hint}>
              {t('conversations.swipeHint')}
            </Text>
          }
          ListFooterComponent={renderFooter()}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.gutter }}
        />
      )}
      {selectedRow && (
        <>
          <TextEntrySheet
            key={selectedRow.id}
            title={t('conversations.renameTitle')}
            label={t('conversations.titleLabel')}
            initialText={selectedRow.title}
            maxLength={MAX_TITLE_LENGTH}
            isOpen={openSheet === 'rename'}
            onSave={async (title) => {
              await renameConversation(selectedRow.id, title);
              setSelectedRow({ ...selectedRow, title });
            }}
            onClose={() => setOpenSheet(null)}
          />
          <ConfirmSheet
            title={t('conversations.deleteTitle')}
            message={t('conversations.deleteMessage', { title: selectedRow.title })}
            confirmLabel={t('conversations.deleteConfirm')}
            isOpen={openSheet === 'delete'}
            onConfirm={() => deleteConversation(selectedRow.id)}
            onClose={() => setOpenSheet(null)}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  hint: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.small },
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.small },
});
