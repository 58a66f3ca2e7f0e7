import {
  CAGED_SHAPES,
  KEY_MODES,
  POWER_CHORD_STRINGS,
  resolveDiagram,
  SCALE_IDS,
  SCALE_POSITION_COUNT,
  TRIAD_INVERSIONS,
  TRIAD_QUALITIES,
  TRIAD_STRING_SETS,
  type DiagramSpec,
} from '@fretside/core';
import * as z from 'zod';

import { getStartingFret } from '../cardSummary';
import { chordTool, type ShownCards } from './chordTool';
import { defineTool, noteArgument, type Tool } from './defineTool';
import { progressionTool } from './progressionTool';

function sortByFret(specs: DiagramSpec[]): DiagramSpec[] {
  const getFret = (spec: DiagramSpec) => getStartingFret(resolveDiagram(spec)) ?? 0;
  return specs.sort((left, right) => getFret(left) - getFret(right));
}

const scaleTool = defineTool(
  'show_scale',
  'Shows a scale or mode on the whole neck, or as one box.',
  z.object({
    root: noteArgument,
    scale: z.enum(SCALE_IDS),
    position: z
      .int()
      .optional()
      .describe(
        `Box 1 to ${SCALE_POSITION_COUNT}; box 1 starts on the root. Omit for the whole neck`,
      ),
  }),
  (params): DiagramSpec[] => [{ type: 'scale', params }],
);

const noteMapTool = defineTool(
  'show_note_map',
  'Shows every place on the neck where some notes lie. To learn note names, use the seven naturals.',
  z.object({ notes: z.array(noteArgument) }),
  ({ notes }): DiagramSpec[] => [{ type: 'note_map', params: { notes: [...new Set(notes)] } }],
);

const triadTool = defineTool(
  'show_triad',
  'Shows three-note triads on three adjacent strings.',
  z.object({
    root: noteArgument,
    quality: z.enum(TRIAD_QUALITIES).default('major'),
    stringSet: z.enum(TRIAD_STRING_SETS).default('GBE').describe('GBE is the three thinnest'),
    inversion: z
      .enum(TRIAD_INVERSIONS)
      .optional()
      .describe('first has the third in the bass, second the fifth. Omit for all three'),
  }),
  ({ inversion: requestedInversion, ...params }) =>
    sortByFret(
      (requestedInversion ? [requestedInversion] : TRIAD_INVERSIONS).map((inversion) => ({
        type: 'triad',
        params: { ...params, inversion },
      })),
    ),
);

const cagedTool = defineTool(
  'show_caged',
  'Shows a chord in CAGED shapes. "D using the A shape" is root D, shape A.',
  z.object({
    root: noteArgument,
    quality: z.enum(KEY_MODES).default('major'),
    shape: z.enum(CAGED_SHAPES).optional().describe('Omit for all five, in order up the neck'),
  }),
  ({ shape: requestedShape, ...params }) =>
    sortByFret(
      (requestedShape ? [requestedShape] : CAGED_SHAPES).map((shape) => ({
        type: 'caged',
        params: { ...params, shape },
      })),
    ),
);

const powerChordTool = defineTool(
  'show_power_chord',
  'Shows a movable power chord.',
  z.object({
    root: noteArgument,
    rootString: z.enum(POWER_CHORD_STRINGS).optional().describe('Omit for both forms'),
  }),
  ({ root, rootString: requestedString }) =>
    sortByFret(
      (requestedString ? [requestedString] : POWER_CHORD_STRINGS).map((rootString) => ({
        type: 'power_chord',
        params: { root, rootString },
      })),
    ),
);

const strumTool = defineTool(
  'show_strum',
  'Shows one bar of strumming.',
  z.object({
    pattern: z
      .string()
      .describe(
        'One character per eighth note: D down, U up, - no stroke. 4/4 has eight, from easy to hard: D-D-D-D-, D-D-D-DU, D-DUD-DU, D-DU-UDU, -U-U-U-U (reggae). 3/4 has six: D-D-D-, D-DUDU',
      ),
    timeSig: z.enum(['2/4', '3/4', '4/4', '6/8']).optional().describe('Needed only for 6/8'),
    feel: z.enum(['straight', 'swing']).optional(),
  }),
  (params): DiagramSpec[] => [{ type: 'strum', params }],
);

const circleTool = defineTool(
  'show_circle_of_fifths',
  'Shows a key on the circle of fifths, with its signature, relative key and chords.',
  z.object({ root: noteArgument, mode: z.enum(KEY_MODES).default('major') }),
  (params): DiagramSpec[] => [{ type: 'circle_of_fifths', params }],
);

/** One tool per diagram type. No argument is a fret, a string-and-fret pair or a finger. */
export const DIAGRAM_TOOLS: readonly Tool<ShownCards, DiagramSpec[]>[] = [
  chordTool,
  scaleTool,
  noteMapTool,
  triadTool,
  cagedTool,
  powerChordTool,
  progressionTool,
  strumTool,
  circleTool,
];
