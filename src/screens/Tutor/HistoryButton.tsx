import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export function HistoryButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="glass"
      icon={History}
      label={t('chat.pastConversations')}
      onPress={() => navigation.navigate('Conversations')}
    />
  );
}
