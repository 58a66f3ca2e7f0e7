import { type AudioCoordinator, createAudioCoordinator } from '@/services/audio/audioCoordinator';

import type { AppScope } from './scope';
import { useAppScope } from './scopeContext';

function createAppAudioCoordinator(app: AppScope): AudioCoordinator {
  const audio = createAudioCoordinator(app.services, app.services.appLifecycle);
  app.onDispose(() => audio.dispose());
  return audio;
}

export function getAudioCoordinator(app: AppScope): AudioCoordinator {
  return app.getInstance(createAppAudioCoordinator);
}

export function useAudioCoordinator(): AudioCoordinator {
  return getAudioCoordinator(useAppScope());
}
