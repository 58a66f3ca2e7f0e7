import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useChatStore } from '@/stores/tutor/chatStore';

import { Conversation } from './Conversation';
import { HistoryButton } from './HistoryButton';
import { Preview } from './Preview';

/** The tab of an account without a plan: the preview, or a past conversation to read. */
export function LockedTutor({ isExpired }: { isExpired: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversationId = useChatStore((state) =>
    state.isRestoredConversation ? null : state.conversationId,
  );
  const openConversation = useChatStore((state) => state.openConversation);
  const screenProps = { header: 'tab', title: t('common.tabs.Tutor'), layout: 'fill' } as const;
  const seePlans = {
    label: t('chat.preview.seePlans'),
    onPress: () => navigation.navigate('Paywall'),
  };
  const preview = <Preview isExpired={isExpired} />;
  const offlineBanner = <OfflineBanner hint={t('chat.offlineHint')} />;

  if (conversationId === null) {
    const footer = (
      <>
        <Button {...seePlans} />
        <Button
          variant="plain"
          isCompact
          label={t('chat.pastConversations')}
          onPress={() => navigation.navigate('Conversations')}
        />
      </>
    );
    return (
      <Screen {...screenProps} footer={footer}>
        {offlineBanner}
        {preview}
      </Screen>
    );
  }

  const actions = (
    <>
      <HistoryButton />
      <IconButton
        variant="glass"
        icon={X}
        label={t('chat.closeConversation')}
        onPress={() => openConversation(null)}
      />
    </>
  );
  return (
    <Screen
      {...screenProps}
      actions={actions}
      footer={<Notice icon={Lock} text={t('chat.preview.planPrompt')} action={seePlans} />}
    >
      {offlineBanner}
      <Conversation key={conversationId} conversationId={conversationId} emptyContent={preview} />
    </Screen>
  );
}
