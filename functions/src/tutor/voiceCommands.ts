import { voiceCommandSchema, type VoiceCommand } from '@fretside/core';

import { normalizeWords } from './plainText';

const LEADING_FILLER =
  /^(?:(?:ok|okay|hey|um|uh|now|and|so|sorry|alright|please|fretside|(?:can|could|would|will) you) )+/;
const TRAILING_FILLER = /(?: (?:please|thanks|thank you|for me|now))+$/;

const OBJECT = '(?:it|that|this|(?:the|that|this) (?:chord|shape|card|one|scale))';
const CARD = '(?:shape|card|one|voicing|diagram)';
const NAVIGATION = '(?:(?:show|show me|go to|go back to|play) )?(?:the )?';

const COMMAND_PHRASES: Record<VoiceCommand, string> = {
  repeat_answer:
    'say (?:that|it) (?:again|one more time)|say again|repeat(?: that| it| the answer)?|come again|what did you say',
  play: `play(?: ${OBJECT})?(?: again| one more time)?|let me hear ${OBJECT}(?: again)?`,
  play_slower: `(?:play (?:${OBJECT} )?(?:again )?)?(?:a (?:little |bit |little bit )?)?(?:slower|(?:more )?slowly)|slow (?:it |that )?down`,
  next_shape: `${NAVIGATION}next ${CARD}|next`,
  previous_shape: `${NAVIGATION}(?:previous|last) ${CARD}|previous|go back`,
  talk_through: `(?:talk|walk) me through ${OBJECT}(?: again)?`,
  stop_listening: 'stop(?: listening)?|(?:stop|end|exit) hands ?free(?: mode)?',
};

/** Returns the command that the whole transcript states, or null if it says anything more. */
export function matchVoiceCommand(transcript: string): VoiceCommand | null {
  const phrase = normalizeWords(transcript)
    .replace(LEADING_FILLER, '')
    .replace(TRAILING_FILLER, '');
  const isMatch = (command: VoiceCommand) =>
    new RegExp(`^(?:${COMMAND_PHRASES[command]})$`).test(phrase);
  return voiceCommandSchema.options.find(isMatch) ?? null;
}
