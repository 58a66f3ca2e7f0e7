import type { PlannedCall } from './questionParser';

const THIRD_PERSON_VERBS: Record<string, string> = {
  have: 'Has',
  "'ve got": 'Has',
  am: 'Is',
  "'m": 'Is',
  'only play': 'Only plays',
  play: 'Plays',
  prefer: 'Prefers',
  love: 'Loves',
};
/** "How do I play jazz?" is a question, and states no fact. */
const PERSONAL_FACT = new RegExp(
  String.raw`(?<!\b(?:can|do|should|could) )\bI ?(${Object.keys(THIRD_PERSON_VERBS).join('|')}) ([^.,!?]+)`,
  'i',
);
const PLAYER_TOPIC =
  /hand|finger|beginner|new to|learning|working on|focus|concentrat|guitar|acoustic|electric|blues|jazz|rock|folk|years?|months?/i;

export function planMemory(message: string): PlannedCall[] {
  const [quote, verb = '', complement = ''] = PERSONAL_FACT.exec(message.replace(/’/g, "'")) ?? [];
  if (!PLAYER_TOPIC.test(complement)) return [];
  const fact = `${THIRD_PERSON_VERBS[verb.toLowerCase()]} ${complement}`;
  return [{ name: 'remember_fact', toolArguments: { fact, quote } }];
}
