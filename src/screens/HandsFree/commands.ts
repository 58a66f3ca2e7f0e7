import type { VoiceCommand } from '@fretside/core';

import type { Exchange } from '@/lib/handsFree/types';

/** Every command, the most useful first. */
export const COMMANDS: readonly VoiceCommand[] = [
  'next_shape',
  'play_slower',
  'repeat_answer',
  'talk_through',
  'play',
  'previous_shape',
  'stop_listening',
];

/** Returns the commands that do something with this card. */
export function listUsableCommands({ cards }: Exchange, cardIndex: number): VoiceCommand[] {
  const card = cards[cardIndex];
  const isUsable: Record<VoiceCommand, boolean> = {
    next_shape: cards.length > 1,
    previous_shape: cards.length > 1,
    play: card !== undefined,
    play_slower: card !== undefined,
    talk_through: card !== undefined && 'frets' in card,
    repeat_answer: true,
    stop_listening: true,
  };
  return COMMANDS.filter((command) => isUsable[command]);
}
