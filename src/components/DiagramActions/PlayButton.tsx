import type { ResolvedDiagram } from '@fretside/core';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useDiagramPlayback } from '@/hooks/useDiagramPlayback';
import { getDiagramTitle } from '@/locales/diagramText';

interface PlayButtonProps {
  diagram: ResolvedDiagram;
  /** `fill` is for lists, and turns primary while playing. */
  variant?: 'primary' | 'fill';
}

export function PlayButton({ diagram, variant = 'primary' }: PlayButtonProps) {
  const { t } = useTranslation();
  const { isPlaying, togglePlayback } = useDiagramPlayback(diagram);
  return (
    <IconButton
      icon={isPlaying ? Square : Play}
      label={t(isPlaying ? 'diagrams.stop' : 'diagrams.play', { title: getDiagramTitle(diagram) })}
      variant={isPlaying ? 'primary' : variant}
      isSolid
      onPress={togglePlayback}
    />
  );
}
