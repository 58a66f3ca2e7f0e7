import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CreditBalancePill } from '@/components/CreditBalancePill';
import { OfflineBanner } from '@/components/OfflineBanner';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/stores/connectivityStore';
import { useManagePlan } from '@/hooks/useManagePlan';
import { getErrorText } from '@/locales/i18n';
import { useChatStore } from '@/stores/tutor/chatStore';
import { spacing } from '@/themes/tokens';

import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { FollowUpChips } from './FollowUpChips';
import { HistoryButton } from './HistoryButton';
import { Starters } from './Starters';
import { PermissionSheet } from './voice/PermissionSheet';
import { VoiceRow } from './voice/VoiceRow';

function GraceNotice() {
  const { t } = useTranslation();
  const { runAction: openStore, error } = useManagePlan();
  return (
    <Notice
      tone="warning"
      text={error === null ? t('chat.graceNotice') : getErrorText(error)}
      action={{ label: t('chat.managePlan'), onPress: openStore }}
      style={styles.notice}
    />
  );
}

export function SubscriberTutor({ isInGrace }: { isInGrace: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const conversationId = useChatStore((state) => state.conversationId);
  const openConversation = useChatStore((state) => state.openConversation);

  const actions = (
    <>
      <CreditBalancePill />
      <HistoryButton />
      <IconButton
        variant="glass"
        icon={SquarePen}
        label={t('chat.newConversation')}
        onPress={() => openConversation(null)}
      />
    </>
  );

  // The tab's frame ends above the tab bar, and the keyboard padding is measured from that frame.
  return (
    <Screen
      header="tab"
      title={t('common.tabs.Tutor')}
      layout="fill"
      hasTextInput
      actions={actions}
    >
      <OfflineBanner hint={t('chat.offlineHint')} />
      {isInGrace && isOnline && <GraceNotice />}
      <View style={styles.content}>
        {conversationId === null ? (
          <Starters />
        ) : (
          <Conversation
            key={conversationId}
            conversationId={conversationId}
            emptyContent={<Starters />}
          />
        )}
      </View>
      <VoiceRow>
        {conversationId !== null && <FollowUpChips conversationId={conversationId} />}
      </VoiceRow>
      <Composer />
      <PermissionSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.tiny },
});
