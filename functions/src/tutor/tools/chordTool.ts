import {
  DIFFICULTIES,
  getNotePitchClass,
  MAX_CARD_COUNT,
  NECK_REGIONS,
  parseChordQuality,
  selectVoicings,
  type DiagramSpec,
  type Voicing,
  type VoicingRequest,
} from '@fretside/core';
import * as z from 'zod';

import { defineParsedArgument, defineTool, noteArgument, ToolCallError } from './defineTool';

const MIN_ALTERNATIVE_COUNT = 2;

/** The cards of each earlier answer in the context, oldest first. */
export type ShownCards = readonly (readonly DiagramSpec[])[];

function listVoicingIds(specs: readonly DiagramSpec[]): string[] {
  return specs.flatMap((spec) => (spec.type === 'chord_voicing' ? [spec.params.voicingId] : []));
}

/**
 * Prefers voicings that are new to the conversation and are not the standard one, which the player
 * is taken to know. When those run out, it repeats older ones, but never those just shown.
 */
function selectAlternatives(request: VoicingRequest, shownCards: ShownCards): Voicing[] {
  const { root, quality, bass } = request;
  const standardIds = selectVoicings({ root, quality, bass, count: 1 }).map(({ id }) => id);
  const shownIds = shownCards.map(listVoicingIds).filter((ids) => ids.length > 0);
  const count = Math.max(request.count, MIN_ALTERNATIVE_COUNT);
  const excludedIds = [...standardIds, ...shownIds.flat()];
  const newVoicings = selectVoicings({ ...request, count, excludedIds });
  if (newVoicings.length >= MIN_ALTERNATIVE_COUNT) return newVoicings;

  const repeatedVoicings = selectVoicings({
    ...request,
    count: MIN_ALTERNATIVE_COUNT - newVoicings.length,
    excludedIds: [...(shownIds.at(-1) ?? standardIds), ...newVoicings.map(({ id }) => id)],
  });
  return [...newVoicings, ...repeatedVoicings];
}

export const chordTool = defineTool(
  'show_chord',
  'Shows curated voicings of one chord. The app picks the shapes. Call it once per chord.',
  z.object({
    root: noteArgument,
    quality: defineParsedArgument(
      parseChordQuality,
      'a chord quality: major, minor, 7, m7, maj7, sus2, sus4, add9, 6, 9, dim, aug, m7b5, 7#9 and so on',
    ).default('major'),
    bass: noteArgument.optional().describe('Only for a slash chord: F# in D/F#'),
    region: z
      .enum(NECK_REGIONS)
      .optional()
      .describe('Only if the student names a part of the neck'),
    difficulty: z
      .enum(DIFFICULTIES)
      .optional()
      .describe('beginner for an easier shape or small hands'),
    hasBarre: z.boolean().optional().describe('Only to ask for a barre shape, or to avoid one'),
    alternatives: z
      .boolean()
      .optional()
      .describe('True for "where else" or "another way": two or more shapes not yet shown'),
    count: z.int().min(1).optional().describe(`Number of shapes, 1 to ${MAX_CARD_COUNT}`),
  }),
  ({ root, bass, alternatives, count = 1, ...filters }, shownCards: ShownCards): DiagramSpec[] => {
    const request: VoicingRequest = {
      ...filters,
      root: getNotePitchClass(root),
      bass: bass === undefined ? undefined : getNotePitchClass(bass),
      count: Math.min(count, MAX_CARD_COUNT),
    };
    const voicings = alternatives
      ? selectAlternatives(request, shownCards)
      : selectVoicings(request);
    if (voicings.length === 0) throw new ToolCallError('The library has no such voicing');
    return voicings.map(({ id }) => ({ type: 'chord_voicing', params: { voicingId: id } }));
  },
);
