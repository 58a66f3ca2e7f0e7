import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlayButton } from '@/components/DiagramActions/PlayButton';
import { DiagramView } from '@/components/DiagramView';
import { ScrollingNeckView } from '@/components/DiagramView/NeckView';
import { HandsFreeBadge } from '@/components/HandsFreeBadge';
import { LabelModeControl } from '@/components/LabelModeControl';
import { IconButton } from '@/components/ui/IconButton';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useDiagramPlaybackStore } from '@/stores/diagramPlaybackStore';
import { type FullscreenRequest, useFullscreenDiagramStore } from '@/stores/fullscreenDiagramStore';
import { useHandsFreeStatusStore } from '@/stores/handsFree/handsFreeStatusStore';
import { useAppScope } from '@/stores/scopeContext';
import { sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { FullscreenTitle } from './FullscreenTitle';

const SEGMENT_WIDTH = 76;
/** A tablet may ignore the orientation lock, and a neck must not fill its portrait height. */
const MAX_HEIGHT_PER_WIDTH = 0.6;
/** Bounds the bitmap that Android allocates for the 24-fret SVG on a tablet. */
const MAX_DIAGRAM_HEIGHT = 480;

/** Holds landscape and the back button while mounted, so every way out restores them. */
function useLandscapeSession(onClose: () => void): void {
  const { display } = useAppScope().services;
  const stopDiagram = useDiagramPlaybackStore((state) => state.stopDiagram);
  useKeepAwake();

  useEffect(() => {
    Keyboard.dismiss();
    display.lockOrientation('landscape');
    const releaseBackButton = display.interceptBackButton(onClose);
    return () => {
      releaseBackButton();
      stopDiagram();
      display.lockOrientation('portrait');
    };
  }, [display, onClose, stopDiagram]);
}

export function FullscreenOverlay({ request }: { request: FullscreenRequest }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const closeFullscreen = useFullscreenDiagramStore((state) => state.closeFullscreen);
  const handsFreeStatus = useHandsFreeStatusStore((state) => state.status);
  const [labelMode, setLabelMode] = useState(request.labelMode);
  useLandscapeSession(closeFullscreen);

  const { diagram } = request;
  const padding = {
    paddingTop: Math.max(insets.top, spacing.small),
    paddingBottom: Math.max(insets.bottom, spacing.small),
    paddingLeft: Math.max(insets.left, spacing.gutter),
    paddingRight: Math.max(insets.right, spacing.gutter),
  };
  const width = window.width - padding.paddingLeft - padding.paddingRight;
  const height = Math.min(
    window.height - padding.paddingTop - padding.paddingBottom - sizes.header - spacing.small,
    width * MAX_HEIGHT_PER_WIDTH,
    MAX_DIAGRAM_HEIGHT,
  );
  const labelledLayout =
    diagram.kind === 'progression' ? diagram.chords[0] : diagram.kind === 'neck' && diagram;

  return (
    <View
      testID="fullscreen-diagram"
      aria-modal
      onAccessibilityEscape={closeFullscreen}
      style={[StyleSheet.absoluteFill, padding, { backgroundColor: colors.page }]}
    >
      <StatusBar hidden />
      <View style={styles.header}>
        <IconButton icon={X} label={t('diagrams.closeFullscreen')} onPress={closeFullscreen} />
        <FullscreenTitle diagram={diagram} />
        {handsFreeStatus && <HandsFreeBadge {...handsFreeStatus} />}
        {!handsFreeStatus && labelledLayout && (
          <LabelModeControl
            layout={labelledLayout}
            value={labelMode}
            onChange={setLabelMode}
            segmentWidth={SEGMENT_WIDTH}
          />
        )}
        <PlayButton diagram={diagram} />
      </View>
      <View style={styles.body}>
        {diagram.type === 'scale' || diagram.type === 'note_map' ? (
          <ScrollingNeckView
            diagram={diagram}
            width={width}
            height={height}
            labelMode={labelMode}
          />
        ) : (
          <DiagramView
            diagram={diagram}
            width={width}
            height={height}
            labelMode={labelMode}
            isAnimated
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: sizes.header, flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  body: { flex: 1, justifyContent: 'center' },
});
