import { type DiagramSpec, tryResolveDiagram } from '@fretside/core';
import { useMemo } from 'react';

import { usePreference } from '@/stores/preferencesStore';

/**
 * Resolves a tutor's spec; null if it names nothing in this version's data. It keeps the spelling of
 * the tutor's text (B♭m, C♯m) unless the user chose flats.
 */
export function useResolvedDiagram<Spec extends DiagramSpec>(spec: Spec) {
  const preferFlats = usePreference('preferFlats') || undefined;
  return useMemo(() => tryResolveDiagram(spec, { preferFlats }), [spec, preferFlats]);
}
