import { type DiagramSpec, type SpellingOptions, tryResolveDiagram } from '@fretside/core';
import { useMemo } from 'react';

import { usePreference } from '@/stores/preferencesStore';

/** Keeps the conventional names that the tutor writes (B♭m, C♯m), unless the user chose flats. */
export function useTutorSpelling(): SpellingOptions {
  return usePreference('preferFlats') ? { preferFlats: true } : {};
}

/** Resolves a tutor's spec; null if it names nothing in this version's data. */
export function useResolvedDiagram<Spec extends DiagramSpec>(spec: Spec) {
  const { preferFlats } = useTutorSpelling();
  return useMemo(() => tryResolveDiagram(spec, { preferFlats }), [spec, preferFlats]);
}
