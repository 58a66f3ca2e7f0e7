import * as z from 'zod';

export const SCALE_IDS = [
  'major',
  'natural_minor',
  'major_pentatonic',
  'minor_pentatonic',
  'blues',
  'ionian',
  'dorian',
  'phrygian',
  'lydian',
  'mixolydian',
  'aeolian',
  'locrian',
  'harmonic_minor',
  'melodic_minor',
] as const;
export type ScaleId = (typeof SCALE_IDS)[number];

export const SCALE_POSITION_COUNT = 5;

export const CAGED_SHAPES = ['C', 'A', 'G', 'E', 'D'] as const;
export type CagedShape = (typeof CAGED_SHAPES)[number];

export const KEY_MODES = ['major', 'minor'] as const;
export type KeyMode = (typeof KEY_MODES)[number];

export const TRIAD_QUALITIES = ['major', 'minor', 'diminished', 'augmented'] as const;
export type TriadQuality = (typeof TRIAD_QUALITIES)[number];

/** Named by string letters, from the lowest string of the set. */
export const TRIAD_STRING_SETS = ['GBE', 'DGB', 'ADG', 'EAD'] as const;
export type TriadStringSet = (typeof TRIAD_STRING_SETS)[number];

export const TRIAD_INVERSIONS = ['root', 'first', 'second'] as const;
export type TriadInversion = (typeof TRIAD_INVERSIONS)[number];

export const POWER_CHORD_STRINGS = ['sixth', 'fifth'] as const;
export type PowerChordString = (typeof POWER_CHORD_STRINGS)[number];

/** An ASCII note name without an octave: "C", "F#", "Bb". */
const noteNameSchema = z.string().regex(/^[A-G][#b]?$/);

function defineSpec<Type extends string, Params extends z.ZodType>(type: Type, params: Params) {
  return z.object({ type: z.literal(type), params });
}

/** What a card shows, as names and ids only. Stored in conversations, so a spec never changes meaning. */
export const diagramSpecSchema = z.discriminatedUnion('type', [
  defineSpec('chord_voicing', z.object({ voicingId: z.string() })),
  defineSpec(
    'scale',
    z.object({
      root: noteNameSchema,
      scale: z.enum(SCALE_IDS),
      position: z.int().min(1).max(SCALE_POSITION_COUNT).optional(),
    }),
  ),
  defineSpec('note_map', z.object({ notes: z.array(noteNameSchema).min(1).max(12) })),
  defineSpec(
    'triad',
    z.object({
      root: noteNameSchema,
      quality: z.enum(TRIAD_QUALITIES),
      stringSet: z.enum(TRIAD_STRING_SETS),
      inversion: z.enum(TRIAD_INVERSIONS),
    }),
  ),
  defineSpec(
    'caged',
    z.object({ root: noteNameSchema, quality: z.enum(KEY_MODES), shape: z.enum(CAGED_SHAPES) }),
  ),
  defineSpec(
    'power_chord',
    z.object({ root: noteNameSchema, rootString: z.enum(POWER_CHORD_STRINGS) }),
  ),
  defineSpec(
    'progression',
    z.union([
      z.object({
        progressionId: z.string(),
        /** Transposes the catalogue entry to this tonic. */
        root: noteNameSchema.optional(),
      }),
      z.object({
        root: noteNameSchema,
        mode: z.enum(KEY_MODES),
        /** Roman numerals: "I", "vi", "bVII", "V7". */
        degrees: z.array(z.string()).min(2).max(16),
      }),
    ]),
  ),
  // One character per eighth note: D down, U up, - no stroke.
  defineSpec(
    'strum',
    z.object({
      pattern: z.string().regex(/^[DU-]{4,16}$/),
      /** Unset follows the pattern's length: 4 is 2/4, 6 or 12 is 3/4, 8 or 16 is 4/4. */
      timeSig: z.enum(['2/4', '3/4', '4/4', '6/8']).optional(),
      feel: z.enum(['straight', 'swing']).optional(),
    }),
  ),
  defineSpec('circle_of_fifths', z.object({ root: noteNameSchema, mode: z.enum(KEY_MODES) })),
]);
export type DiagramSpec = z.infer<typeof diagramSpecSchema>;
export type DiagramType = DiagramSpec['type'];
