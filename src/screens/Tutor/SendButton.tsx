import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export const COMPOSER_BUTTON_SIZE = 48;

export function SendButton({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="primary"
      size={COMPOSER_BUTTON_SIZE}
      icon={ArrowUp}
      label={t('chat.composer.send')}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
