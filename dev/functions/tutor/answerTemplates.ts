import type { ToolResult } from '../../../functions/src/tutor/tools/toolSession';
import { getDetail, parseCardSummary, type CardSummary, type PlannedCall } from './questionParser';

const COUNT_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven'];

function joinNames(names: string[]): string {
  return new Intl.ListFormat('en-GB').format(names);
}

function listNotes(card: CardSummary): string {
  return joinNames(getDetail(card, 'notes')?.split(' ') ?? []);
}

function listChordNames(card: CardSummary): string[] {
  return (
    getDetail(card, 'chords')
      ?.split(' ')
      .filter((word) => !word.startsWith('(')) ?? []
  );
}

function writeChordAnswer(cards: CardSummary[], { toolArguments }: PlannedCall): string {
  const card = cards[0]!;
  const names = [...new Set(cards.map(({ name }) => name))];
  const fret = getDetail(card, 'startingFret');
  if (names.length > 1) {
    return `Here are ${joinNames(names)}. Look for a finger that can stay down or slide, and move the others around it. Change back and forth slowly for one minute.`;
  }
  if (toolArguments.alternatives) {
    const position = fret
      ? ` The first starts at fret ${fret}, and the notes are still ${listNotes(card)}.`
      : '';
    return `Here are ${COUNT_WORDS[cards.length]} more ways to play ${card.name}.${position} Strum each one and listen to how the colour changes.`;
  }
  if (toolArguments.difficulty) {
    const description = card.details.includes('open')
      ? `This open ${card.name} is the easiest one there is.`
      : `This small ${card.name} uses only a few strings and needs no full barre.`;
    return `${description} Press only as hard as the notes need, and pick one string at a time until each rings.`;
  }
  if (toolArguments.hasBarre) {
    return `Here is ${card.name} as a barre chord. Roll your index finger slightly onto its side and keep it close to the fret. Pick each string, then relax your hand before you try again.`;
  }
  return `${card.name} is built from ${listNotes(card)}. Place the shape, then pick each string on its own and fix any that buzz. When they all ring, lift off and land it again five times.`;
}

const ANSWER_WRITERS: Record<string, (cards: CardSummary[], call: PlannedCall) => string> = {
  chord_voicing: writeChordAnswer,
  scale: ([card]) => {
    const [root, scaleId = ''] = card!.name.split(' ');
    const scaleName = scaleId
      .replace('_', ' ')
      .replace(/^\w+ian$/, (mode) => mode.charAt(0).toUpperCase() + mode.slice(1));
    const position = getDetail(card!, 'position');
    const advice = position
      ? `This is box ${position}, so climb it slowly and come back down.`
      : 'Stay in one area of the neck and make up short phrases.';
    return `The ${root} ${scaleName} scale is ${listNotes(card!)}. ${advice} End each phrase on ${root} and hear how it settles.`;
  },
  note_map: ([card]) =>
    `Here is every ${listNotes(card!)} on the neck. Take one string at a time and say each name aloud as you play it.`,
  triad: ([card, ...otherCards]) =>
    `The ${card!.name} triad is just ${listNotes(card!)}${otherCards.length > 0 ? ', and each shape puts a different one in the bass' : ''}. Find the root first, then let the three notes ring together.`,
  caged: ([card, ...otherCards]) =>
    otherCards.length > 0
      ? `These five shapes are all ${card!.name}, in order up the neck. Each shares a root with the next, so learn them in pairs. Start by moving between the first two.`
      : `This is ${card!.name} played with the ${card!.details[0]}. Picture the open chord and move the whole thing up. Find the root first, then build around it.`,
  power_chord: ([card]) =>
    `${card!.name} is only ${listNotes(card!)}, the root and the fifth, so it is neither major nor minor. Rest your index finger lightly on the unused strings. Try steady downstrokes with a little palm muting.`,
  progression: ([card]) =>
    `This one is in ${card!.name} and uses ${joinNames(listChordNames(card!))}. Strum once per chord until the changes arrive on time, then play along.`,
  strum: ([card]) =>
    `Try ${card!.name}. Keep your hand swinging the whole time and simply miss the strings on the gaps. Start on muted strings at 70 BPM.`,
  circle_of_fifths: ([card]) => {
    const signature =
      getDetail(card!, 'signature')
        ?.split(' ')
        .filter((note) => note !== 'empty') ?? [];
    const accidental = `${signature[0]?.includes('♯') ? 'sharp' : 'flat'}${signature.length > 1 ? 's' : ''}`;
    const description =
      signature.length === 0
        ? 'no sharps or flats'
        : `${COUNT_WORDS[signature.length]} ${accidental}: ${joinNames(signature)}`;
    return `${card!.name} has ${description}. Its relative key is ${getDetail(card!, 'relative key')}. Its chords are ${joinNames(listChordNames(card!))}.`;
  },
};

/** Writes an answer from the planned calls and their results, which are in the same order. */
export function writeAnswer(calls: PlannedCall[], results: ToolResult[]): string {
  const lastCall = calls.at(-1)!;
  const cards = results.flatMap((result) => result.cards ?? []).map(parseCardSummary);
  const writeCardAnswer = cards[0] && ANSWER_WRITERS[cards[0].type];
  if (writeCardAnswer) return writeCardAnswer(cards, lastCall);
  if (lastCall.name === 'remember_fact') {
    return "Good to know, and I'll choose shapes and exercises with that in mind. What would you like to play first?";
  }
  return "I don't have a shape for that one yet. Try a close relative and I'll show you that.";
}
