import {
  DIFFICULTIES,
  GENRES,
  getNotePitchClass,
  KEY_MODES,
  listProgressions,
  type DiagramSpec,
  type KeyMode,
  type Progression,
} from '@fretside/core';
import * as z from 'zod';

import { normalizeWords } from '../plainText';
import type { ShownCards } from './chordTool';
import { defineTool, noteArgument, ToolCallError } from './defineTool';

const argumentsSchema = z.object({
  root: noteArgument.optional().describe('The tonic of the key: C, F#, Bb'),
  mode: z.enum(KEY_MODES).optional(),
  degrees: z
    .array(z.string())
    .optional()
    .describe('2 to 16 Roman numerals, one a bar: ["ii7", "V7", "Imaj7"], ["i", "bVII", "bVI"]'),
  genre: z.enum(GENRES).optional(),
  difficulty: z.enum(DIFFICULTIES).optional(),
  title: z
    .string()
    .optional()
    .describe('A catalogue title that the student named, or that of an earlier card to transpose'),
});
type ProgressionArguments = z.output<typeof argumentsSchema>;

function getKeyMode({ key }: Progression): KeyMode {
  return /minor|dorian/.test(key) ? 'minor' : 'major';
}

function isInKey({ key }: Progression, root: string): boolean {
  return getNotePitchClass(key.slice(0, key.indexOf(' '))) === getNotePitchClass(root);
}

/** Applies the criteria in order of importance, and skips one that would leave no entry. */
function selectCatalogEntry(
  { title, genre, mode, root, difficulty = 'beginner' }: ProgressionArguments,
  shownCards: ShownCards,
): Progression | undefined {
  if (title !== undefined) {
    return listProgressions().find(
      (entry) => normalizeWords(entry.title) === normalizeWords(title),
    );
  }
  const shownIds = shownCards
    .flat()
    .map(({ params }) => ('progressionId' in params ? params.progressionId : null));
  const criteria: ((entry: Progression) => boolean)[] = [
    (entry) => entry.genre === genre,
    (entry) => getKeyMode(entry) === mode,
    (entry) => !shownIds.includes(entry.id),
    (entry) => root !== undefined && isInKey(entry, root),
    (entry) => entry.difficulty === difficulty,
  ];
  return criteria.reduce(
    (entries, isMatch) => (entries.some(isMatch) ? entries.filter(isMatch) : entries),
    listProgressions(),
  )[0];
}

export const progressionTool = defineTool(
  'show_progression',
  'Shows a playable chord progression. Give root, mode and degrees for a specific one, or a genre (and a key if asked) for one from the catalogue.',
  argumentsSchema,
  (toolArguments, shownCards: ShownCards): DiagramSpec[] => {
    const { root, mode = 'major', degrees = [] } = toolArguments;
    if (degrees.length > 0) {
      if (root === undefined) throw new ToolCallError('degrees requires root');
      return [{ type: 'progression', params: { root, mode, degrees } }];
    }
    const entry = selectCatalogEntry(toolArguments, shownCards);
    if (!entry) throw new ToolCallError('The catalogue has no such title');
    const transposition = root === undefined || isInKey(entry, root) ? {} : { root };
    return [{ type: 'progression', params: { progressionId: entry.id, ...transposition } }];
  },
);
