import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFullscreenDiagramStore } from '@/stores/fullscreenDiagramStore';

import { FullscreenOverlay } from './FullscreenOverlay';
import { PageFrame } from './PageFrame';

/**
 * Shows the fullscreen diagram above the navigator. It is not a route, because iOS ignores an
 * orientation lock during a navigation transition.
 */
export function FullscreenDiagramHost({ children }: { children: ReactNode }) {
  const request = useFullscreenDiagramStore((state) => state.request);
  const closeFullscreen = useFullscreenDiagramStore((state) => state.closeFullscreen);

  // The error boundary unmounts the host; its retry must not reopen the diagram.
  useEffect(() => closeFullscreen, [closeFullscreen]);

  return (
    <View style={styles.host}>
      <PageFrame isCovered={request !== null}>{children}</PageFrame>
      {request && <FullscreenOverlay request={request} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
});
