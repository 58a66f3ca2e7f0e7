import type { MarkerLabelMode, ResolvedDiagram } from '@fretside/core';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { usePlaybackKey, useStopDiagramOnBlur } from '@/hooks/useDiagramPlayback';
import { getDiagramTitle } from '@/locales/diagramText';
import { useFullscreenDiagramStore } from '@/stores/fullscreenDiagramStore';
import { spacing } from '@/themes/tokens';

import { PlayButton } from './PlayButton';

interface DiagramActionsProps {
  diagram: ResolvedDiagram;
  /** The labels that fullscreen opens with. */
  labelMode?: MarkerLabelMode;
  /** Fullscreen follows changes of `diagram`. Not for a recycled list row. */
  isLive?: boolean;
}

/** Play beside fullscreen. The diagram stops when it changes or its screen loses focus. */
export function DiagramActions({ diagram, labelMode, isLive = false }: DiagramActionsProps) {
  const { t } = useTranslation();
  const ownerId = useId();
  const openFullscreen = useFullscreenDiagramStore((state) => state.openFullscreen);
  const updateFullscreen = useFullscreenDiagramStore((state) => state.updateFullscreen);
  useStopDiagramOnBlur(usePlaybackKey(diagram));

  useEffect(() => {
    if (isLive) updateFullscreen(ownerId, diagram);
  }, [diagram, isLive, ownerId, updateFullscreen]);

  return (
    <View style={styles.actions}>
      <PlayButton diagram={diagram} />
      <IconButton
        icon={Maximize2}
        label={t('diagrams.fullscreen', { title: getDiagramTitle(diagram) })}
        onPress={() => openFullscreen({ diagram, labelMode, ownerId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.small },
});
