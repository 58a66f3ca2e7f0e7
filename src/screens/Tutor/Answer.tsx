import type { Message } from '@fretside/core';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useChatStore } from '@/stores/tutor/chatStore';
import { useTutorSpeechStore } from '@/stores/tutor/tutorSpeechStore';
import { spacing } from '@/themes/tokens';

import { CardPager } from './CardPager';
import { RememberedFacts } from './RememberedFacts';
import { TalkThroughButton } from './TalkThroughButton';

function ReplayButton({ message }: { message: Message }) {
  const { t } = useTranslation();
  const isSpeaking = useTutorSpeechStore((state) => state.speechId === message.id);
  const speakAnswer = useTutorSpeechStore((state) => state.speakAnswer);
  const stopSpeech = useTutorSpeechStore((state) => state.stopSpeech);
  return (
    <IconButton
      variant="plain"
      icon={isSpeaking ? Square : Volume2}
      isSolid={isSpeaking}
      color={isSpeaking ? 'text' : 'secondaryText'}
      label={t(isSpeaking ? 'chat.stopSpeaking' : 'chat.replay')}
      onPress={() => (isSpeaking ? stopSpeech() : void speakAnswer(message))}
    />
  );
}

function MemoryFullNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('chat.reviewMemory'), onPress: () => navigation.navigate('Memory') };
  return <Notice tone="warning" text={t('chat.memoryFull')} action={action} />;
}

interface AnswerProps {
  message: Message;
  onReport: (messageId: string) => void;
}

export const Answer = memo(function Answer({ message, onReport }: AnswerProps) {
  const { t } = useTranslation();
  const isMemoryFull = useChatStore((state) => state.memoryFullMessageIds.includes(message.id));

  return (
    <View>
      <View style={styles.prose}>
        <Text selectable>{message.text}</Text>
        {message.memoryItemIds.length > 0 && <RememberedFacts itemIds={message.memoryItemIds} />}
        {isMemoryFull && <MemoryFullNotice />}
      </View>
      <CardPager
        specs={message.diagrams}
        renderActions={(spec) => (
          <>
            <ReplayButton message={message} />
            <IconButton
              variant="plain"
              icon={Flag}
              color="secondaryText"
              label={t('chat.report.action')}
              onPress={() => onReport(message.id)}
            />
            {spec && <TalkThroughButton messageId={message.id} spec={spec} />}
          </>
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  prose: { gap: 10, paddingHorizontal: spacing.gutter, paddingTop: spacing.small },
});
