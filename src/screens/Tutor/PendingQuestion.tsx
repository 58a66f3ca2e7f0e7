import { getErrorCode } from '@fretside/core';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorText } from '@/locales/i18n';
import { useIsOnline } from '@/stores/connectivityStore';
import { selectIsSending, useChatStore } from '@/stores/tutor/chatStore';
import type { PendingTurn } from '@/stores/tutor/pendingTurn';
import { spacing } from '@/themes/tokens';

import { QuestionBubble } from './QuestionBubble';
import { ThinkingIndicator } from './ThinkingIndicator';
import { useTurnActions } from './useTurnActions';

function Failure({ turn }: { turn: PendingTurn }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSending = useChatStore(selectIsSending);
  const withdrawTurn = useChatStore((state) => state.withdrawTurn);
  const { retryTurn } = useTurnActions();
  const isTyped = 'text' in turn.input;
  const isReplyLost = getErrorCode(turn.error) === 'network_unavailable';
  const errorText = isReplyLost ? t('chat.noAnswer') : getErrorText(turn.error);
  useAnnouncement(errorText);

  return (
    <View style={styles.failure}>
      <Text variant="callout" color="dangerText" style={styles.errorText}>
        {errorText}
      </Text>
      <View style={styles.actions}>
        <Chip
          variant="outline"
          icon={isTyped ? Pencil : Trash}
          label={t(isTyped ? 'chat.edit' : 'chat.discard')}
          onPress={() => withdrawTurn(turn)}
        />
        <Chip
          variant="outline"
          icon={RotateCw}
          label={t('chat.retry')}
          isDisabled={!isOnline || isSending}
          onPress={() => retryTurn(turn)}
        />
      </View>
    </View>
  );
}

/** A question that is being sent or has failed. A spoken one has no transcript yet. */
export function PendingQuestion({ turn }: { turn: PendingTurn }) {
  const { t } = useTranslation();
  const isFailed = turn.error !== null;
  return (
    <View>
      <QuestionBubble
        text={'text' in turn.input ? turn.input.text : t('chat.spokenQuestion')}
        isSpoken={'audioRef' in turn.input}
        isFailed={isFailed}
      />
      {isFailed ? <Failure turn={turn} /> : <ThinkingIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    gap: spacing.tiny,

    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
  },
  errorText: { textAlign: 'right' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.small },
});
