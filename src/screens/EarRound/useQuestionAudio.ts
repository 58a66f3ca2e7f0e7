import { useEffect, useMemo } from 'react';

import { getPlaybackKey } from '@/lib/diagrams/diagramAudio';
import { resolveChoices } from '@/lib/earTraining/choiceDiagrams';
import type { Question } from '@/lib/earTraining/questions';
import { useDiagramPlaybackStore } from '@/stores/diagramPlaybackStore';
import { usePreference } from '@/stores/preferencesStore';

/** Resolves the choices, plays each new question once, and reports the choice that is sounding. */
export function useQuestionAudio(question: Question) {
  const preferFlats = usePreference('preferFlats');
  const playbackKey = useDiagramPlaybackStore((state) => state.playbackKey);
  const playDiagram = useDiagramPlaybackStore((state) => state.playDiagram);
  const stopDiagram = useDiagramPlaybackStore((state) => state.stopDiagram);
  const choices = useMemo(() => resolveChoices(question, preferFlats), [question, preferFlats]);
  const rightChoice = choices.find(({ choice }) => choice.id === question.answer.id)!;
  const soundingChoice = choices.find(({ diagram }) => getPlaybackKey(diagram) === playbackKey);

  useEffect(() => {
    playDiagram(rightChoice.diagram);
    return () => stopDiagram();
  }, [playDiagram, rightChoice, stopDiagram]);

  return { choices, rightChoice, soundingChoice, playDiagram };
}
