import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFullscreenDiagramStore } from '@/stores/fullscreenDiagramStore';

import { FullscreenOverlay } from './FullscreenOverlay';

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
    <View style={styles.fill}>
      <View aria-hidden={request !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {request && <FullscreenOverlay request={request} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
