import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef, useState } from 'react';

import { Answer } from './Answer';
import { EdgeFades } from '@/components/ui/EdgeFades';
import type { MessageRow } from './messageRows';
import { PendingQuestion } from './PendingQuestion';
import { QuestionBubble } from './QuestionBubble';
import { ReportSheet } from './ReportSheet';

interface MessageListProps {
  conversationId: string;
  /** Oldest first, and not empty. */
  rows: MessageRow[];
  header: ReactElement | null;
  onStartReached: () => void;
}

const getRowId = (row: MessageRow) => row.id;
const getRowKind = (row: MessageRow) => row.kind;

/** Changes with a new question, a failure and an answer, but not with an earlier page. */
function getLatestRowVersion(rows: MessageRow[]): string {
  const row = rows.at(-1);
  return `${row?.id}:${row?.kind === 'pending' && row.turn.error !== null}`;
}

export function MessageList({ conversationId, rows, header, onStartReached }: MessageListProps) {
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const isFocused = useIsFocused();
  const shownVersionRef = useRef(getLatestRowVersion(rows));
  const [reportedMessageId, setReportedMessageId] = useState<string | null>(null);

  /** Shows an answer from its start, and a pending question to its end. The rows are measured by now. */
  function scrollToLatestTurn(): void {
    const version = getLatestRowVersion(rows);
    // A hidden screen cannot scroll, so it catches up when it is shown again.
    if (version === shownVersionRef.current || !isFocused) return;
    shownVersionRef.current = version;
    const viewPosition = rows.at(-1)?.kind === 'pending' ? 1 : 0;
    requestAnimationFrame(() => {
      void listRef.current?.scrollToIndex({
        index: rows.length - 1,
        viewPosition,
        animated: true,
      });
    });
  }

  const renderRow = useCallback(({ item: row }: { item: MessageRow }) => {
    switch (row.kind) {
      case 'pending':
        return <PendingQuestion turn={row.turn} />;
      case 'user':
        return (
          <QuestionBubble text={row.message.text} isSpoken={row.message.inputMode === 'voice'} />
        );
      case 'assistant':
        // A recycled answer would keep the card position and the playback of the previous one.
        return <Answer key={row.id} message={row.message} onReport={setReportedMessageId} />;
    }
  }, []);

  return (
    <EdgeFades>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowId}
        getItemType={getRowKind}
        renderItem={renderRow}
        initialScrollIndex={rows.length - 1}
        onCommitLayoutEffect={scrollToLatestTurn}
        onStartReached={onStartReached}
        onStartReachedThreshold={0.5}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <ReportSheet
        conversationId={conversationId}
        messageId={reportedMessageId}
        onClose={() => setReportedMessageId(null)}
      />
    </EdgeFades>
  );
}
