import { getAsciiNoteName, getNotePitchClass } from '@fretside/core';

import type { QuestionPayload } from '../../../functions/src/tutor/modelContext';
import { DIAGRAM_RULES, type Question } from './diagramRules';
import {
  findChords,
  getDetail,
  simplifyText,
  type CardSummary,
  type NamedChord,
} from './questionParser';

export interface PlannedCall {
  name: string;
  toolArguments: Record<string, unknown>;
}

const PAIN = /\b(?:pain\w*|hurts?|hurting|aches?|aching|sore|tender|numb\w*|tingl\w+)\b/;
const GEAR =
  /\b(?:amp|pedal|capo|pick|pickups?|buy|tun(?:e|ing)|restring|gauge|posture|practi[sc]e)\b/;
const CANNOT_DO = /\b(?:lyrics|tabs?|did (?:that|it|i)\b.*\bsound)\b/;
const ADDRESSES_TUTOR =
  /\?|^(?:what|where|how|why|which|can|could|is|do|does|show|tell|give|teach|help|thanks?)\b/;
const FOLLOW_UP =
  /\b(?:eas(?:y|ier)|simpler|else|another|other|minor|major|next|previous|higher|lower|harder|again|same|i said|up the neck|shapes?)\b/;
const PERSONAL_FACT = /\bI(?: have|'ve got| am|'m| only play| play| prefer| love) [^.,!?]+/;
const PLAYER_TOPIC =
  /hand|finger|beginner|new to|learning|working on|focus|concentrat|guitar|acoustic|electric|blues|jazz|rock|folk|years?|months?/i;
const THIRD_PERSON_VERBS: Record<string, string> = {
  have: 'Has',
  "'ve got": 'Has',
  am: 'Is',
  "'m": 'Is',
  'only play': 'Only plays',
};

function getSubject(text: string, [namedChord]: NamedChord[], lastCard?: CardSummary): NamedChord {
  const lastName = lastCard?.type === 'note_map' ? getDetail(lastCard, 'notes') : lastCard?.name;
  const lastChord = findChords(
    lastName?.replace(
      /(?:natural_|harmonic_|melodic_)?minor\w*|dorian|aeolian|phrygian|blues/,
      'minor',
    ) ?? '',
  )[0];
  if (namedChord)
    return /i said/.test(text) && lastChord ? { ...lastChord, root: namedChord.root } : namedChord;

  const { root, quality, bass } = lastChord ?? { root: 'C', quality: 'major' };
  const [, fretCount, direction] = /(\d) frets? (higher|up|lower|down)/.exec(text) ?? [];
  const semitones = Number(fretCount ?? 0) * (/higher|up/.test(direction ?? '') ? 1 : -1);
  return {
    root: semitones === 0 ? root : getAsciiNoteName(getNotePitchClass(root) + semitones, false),
    quality: /\b(major|minor)\b/.exec(text)?.[1] ?? quality,
    bass,
  };
}

function planDiagrams(message: string, lastCard: CardSummary | undefined): PlannedCall[] {
  const text = simplifyText(message);
  const namedChords = findChords(message);
  const subject = getSubject(text, namedChords, lastCard);
  const mode = /^m(?!aj)/.test(subject.quality) ? 'minor' : 'major';
  const isFollowUp = namedChords.length === 0 && FOLLOW_UP.test(text);
  const type = isFollowUp ? lastCard?.type : namedChords.length > 0 ? 'chord_voicing' : undefined;
  const rule =
    DIAGRAM_RULES.find(({ pattern }) => pattern.test(text)) ??
    DIAGRAM_RULES.find((entry) => entry.type === type);
  if (!rule) return [];
  const question: Question = { message, text, namedChords, subject, mode, lastCard };
  return rule
    .plan(question)
    .map((toolArguments) => ({ name: rule.tool, toolArguments: { ...toolArguments } }));
}

function planMemory(message: string): PlannedCall[] {
  const quote = PERSONAL_FACT.exec(message.replace(/’/g, "'").replace(/\bi\b/g, 'I'))?.[0];
  if (
    !quote ||
    !PLAYER_TOPIC.test(quote) ||
    /\b(?:can|do|should) I\b/i.test(message.slice(0, message.indexOf(quote) + 1))
  )
    return [];
  const fact = quote.replace(
    /^I ?(have|'ve got|am|'m|only play|play|prefer|love)/,
    (_, verb: string) =>
      THIRD_PERSON_VERBS[verb] ?? `${verb.charAt(0).toUpperCase()}${verb.slice(1)}s`,
  );
  return [{ name: 'remember_fact', toolArguments: { fact, quote } }];
}

export function planToolCalls(
  { message, input }: QuestionPayload,
  lastCard?: CardSummary,
): PlannedCall[] {
  const text = simplifyText(message);
  const planNoCard = (reason: string) => [
    { name: 'answer_without_card', toolArguments: { reason } },
  ];
  if (PAIN.test(text)) return planNoCard('pain');
  if (CANNOT_DO.test(text)) return planNoCard('off_topic');
  const calls = [...planMemory(message), ...planDiagrams(message, lastCard)];
  if (calls.length > 0) return calls;
  if (GEAR.test(text)) return planNoCard('gear');
  return planNoCard(
    input === 'hands_free' && !ADDRESSES_TUTOR.test(text) ? 'not_a_question' : 'off_topic',
  );
}
