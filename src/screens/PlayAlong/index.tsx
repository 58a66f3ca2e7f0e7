import { useState } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { useAudioCoordinator } from '@/stores/audioCoordinator';
import { createPlayAlongStore } from '@/stores/playAlongStore';

import { PlayAlongContext } from './playAlongContext';
import { Player } from './Player';

export function PlayAlongScreen({ route }: RootScreenProps<'PlayAlong'>) {
  const { progressionId, root } = route.params;
  const { transport } = useAudioCoordinator();
  const [store] = useState(() => createPlayAlongStore(transport, progressionId, root));
  return (
    <PlayAlongContext value={store}>
      <Player />
    </PlayAlongContext>
  );
}
