import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAudioCoordinator } from '@/stores/audioCoordinator';
import { useAppScope } from '@/stores/scopeContext';

interface MicrophonePermissionPromptProps {
  /** Selects the explanation. */
  purpose: 'tuner' | 'voice';
  /** Called when the user returns to the app and the permission is now granted. */
  onGranted: () => void;
}

/** Shown after the microphone permission was denied. Fits a screen or a sheet. */
export function MicrophonePermissionPrompt({
  purpose,
  onGranted,
}: MicrophonePermissionPromptProps) {
  const { t } = useTranslation();
  const audio = useAudioCoordinator();
  const { appLifecycle } = useAppScope().services;
  const [hasSettingsFailed, setHasSettingsFailed] = useState(false);
  const handleGranted = useEffectEvent(onGranted);
  const message = t(
    hasSettingsFailed ? 'microphone.settingsFailed' : `microphone.reasons.${purpose}`,
  );
  useAnnouncement(message);

  useEffect(() => {
    let isMounted = true;
    const unsubscribe = appLifecycle.subscribe(async (isForeground) => {
      const isGranted = isForeground && (await audio.hasMicrophonePermission().catch(() => false));
      if (isGranted && isMounted) handleGranted();
    });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [appLifecycle, audio]);

  return (
    <EmptyState
      icon={MicOff}
      title={t('microphone.deniedTitle')}
      message={message}
      action={{
        label: t('microphone.openSettings'),
        onPress: () => audio.openSystemSettings().catch(() => setHasSettingsFailed(true)),
      }}
    />
  );
}
