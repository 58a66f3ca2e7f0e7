import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useTutorSpeechStore } from '@/stores/tutor/tutorSpeechStore';

import { COMPOSER_BUTTON_SIZE } from '../SendButton';

export function StopSpeakingButton() {
  const { t } = useTranslation();
  const isSpeaking = useTutorSpeechStore(({ speechId }) => speechId !== null);
  const stopSpeech = useTutorSpeechStore((state) => state.stopSpeech);
  if (!isSpeaking) return null;
  return (
    <IconButton
      icon={VolumeX}
      size={COMPOSER_BUTTON_SIZE}
      label={t('voice.stopSpeaking')}
      onPress={stopSpeech}
    />
  );
}
