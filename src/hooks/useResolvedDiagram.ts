import { type DiagramSpec, type SpellingOptions, tryResolveDiagram } from '@fretside/core';
import { useMemo } from 'react';

import { getTutorSpelling, usePreference } from '@/stores/preferencesStore';

export function useTutorSpelling(): SpellingOptions {
  return getTutorSpelling(usePreference('preferFlats'));
}

/** Resolves a tutor's spec; null if it names nothing in this version's data. */
export function useResolvedDiagram<Spec extends DiagramSpec>(spec: Spec) {
  const { preferFlats } = useTutorSpelling();
  return useMemo(() => tryResolveDiagram(spec, { preferFlats }), [spec, preferFlats]);
}
