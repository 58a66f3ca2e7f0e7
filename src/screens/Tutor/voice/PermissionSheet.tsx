import { useTranslation } from 'react-i18next';

import { MicrophonePermissionPrompt } from '@/components/MicrophonePermissionPrompt';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useRecordingStore } from '@/stores/tutor/recordingStore';

export function PermissionSheet() {
  const { t } = useTranslation();
  const isOpen = useRecordingStore((state) => state.isPermissionPromptOpen);
  const closePrompt = useRecordingStore((state) => state.closePermissionPrompt);
  return (
    <Sheet title={t('voice.permissionTitle')} isOpen={isOpen} onClose={closePrompt}>
      <MicrophonePermissionPrompt purpose="voice" onGranted={closePrompt} />
      <Button variant="secondary" label={t('voice.typeInstead')} onPress={closePrompt} />
    </Sheet>
  );
}
