import { getAsciiNoteName, getNotePitchClass } from '@fretside/core';

import type { QuestionPayload } from '../../../functions/src/tutor/modelContext';
import { DIAGRAM_RULES, type Question } from './diagramRules';
import { planMemory } from './memoryRules';
import {
  correctDictation,
  findChords,
  getDetail,
  simplifyText,
  type CardSummary,
  type NamedChord,
  type PlannedCall,
} from './questionParser';
import { planNoCard, PRIORITY_TOPICS, TOPICS } from './topics';

export interface TurnPlan {
  calls: PlannedCall[];
  /** Unset if the answer is written from the cards. */
  answer?: string;
}

const ADDRESSES_TUTOR =
  /\?|^(?:what|where|how|why|which|can|could|is|do|does|show|tell|give|teach|help|thanks?)\b/;
const FOLLOW_UP =
  /\b(?:eas(?:y|ier)|simpler|else|another|other|minor|major|next|previous|higher|lower|hard(?:er)?|difficult|again|same|i said|up the neck|shapes?|barre|make it)\b/;
const MINOR_SCALE = /(?:natural_|harmonic_|melodic_)?minor\w*|dorian|aeolian|phrygian|blues/;

function getCardChord(card: CardSummary | undefined): NamedChord | undefined {
  const name = card?.type === 'note_map' ? getDetail(card, 'notes') : card?.name;
  return findChords(name?.replace(MINOR_SCALE, 'minor') ?? '')[0];
}

function getSubject(text: string, [namedChord]: NamedChord[], lastCard?: CardSummary): NamedChord {
  const lastChord = getCardChord(lastCard);
  if (namedChord) {
    const isCorrection = lastChord && text.includes('i said');
    return isCorrection ? { ...lastChord, root: namedChord.root } : namedChord;
  }

  const { root, quality, bass } = lastChord ?? { root: 'C', quality: 'major' };
  const [, fretCount, direction] = /(\d) frets? (higher|up|lower|down)/.exec(text) ?? [];
  const semitones = Number(fretCount ?? 0) * (/higher|up/.test(direction ?? '') ? 1 : -1);
  const seventh = quality === 'minor' ? 'm7' : '7';
  return {
    root: semitones === 0 ? root : getAsciiNoteName(getNotePitchClass(root) + semitones, false),
    quality: /\b(major|minor)\b/.exec(text)?.[1] ?? (/\ba 7\b/.test(text) ? seventh : quality),
    bass,
  };
}

function parseQuestion(payload: QuestionPayload, lastCard: CardSummary | undefined): Question {
  const message = correctDictation(payload.message);
  const text = simplifyText(message);
  // In "make it a seventh", "a" is an article.
  const namedChords = findChords(message.replace(/\bit a\b/, 'it'));
  const subject = getSubject(text, namedChords, lastCard);
  const isMinor = /^m(?!aj)/.test(subject.quality) || /\b(?:sad|dark|moody)\b/.test(text);
  const facts = payload.rememberedFacts.join(' ').toLowerCase();
  return {
    message,
    text,
    facts,
    namedChords,
    subject,
    mode: isMinor ? 'minor' : 'major',
    lastCard,
  };
}

function planDiagrams(question: Question): PlannedCall[] {
  const { text, namedChords, lastCard } = question;
  const followUpType = FOLLOW_UP.test(text) ? lastCard?.type : undefined;
  const defaultType = namedChords.length > 0 ? 'chord_voicing' : followUpType;
  const rule =
    DIAGRAM_RULES.find(({ pattern }) => pattern.test(text)) ??
    DIAGRAM_RULES.find(({ type }) => type === defaultType);
  return rule?.plan(question).map((toolArguments) => ({ name: rule.tool, toolArguments })) ?? [];
}

function planMemoryAnswer({ rememberedFacts }: QuestionPayload): TurnPlan {
  const answer =
    rememberedFacts.length > 0
      ? `Here is what I have noted. ${rememberedFacts.join('. ')}. You can change that in Settings.`
      : 'Nothing yet. Tell me about your hands, your level or what you are working on.';
  return { calls: planNoCard('memory'), answer };
}

export function planTurn(payload: QuestionPayload, lastCard?: CardSummary): TurnPlan {
  const question = parseQuestion(payload, lastCard);
  const { text, namedChords } = question;
  const priorityTopic = PRIORITY_TOPICS.find(({ pattern }) => pattern.test(text));
  if (priorityTopic) return priorityTopic;
  if (/\b(?:know|remember) about me\b/.test(text)) return planMemoryAnswer(payload);

  const memoryCalls = planMemory(payload.message);
  const isBackgroundSpeech = payload.input === 'hands_free' && !ADDRESSES_TUTOR.test(text);
  const topic =
    namedChords.length > 0 || isBackgroundSpeech
      ? null
      : TOPICS.find(({ pattern }) => pattern.test(text));
  const calls = [...memoryCalls, ...(topic?.calls ?? planDiagrams(question))];
  if (calls.length > 0) return { calls, answer: topic?.answer };

  return {
    calls: planNoCard(isBackgroundSpeech ? 'not_a_question' : 'off_topic'),
    answer:
      "I don't have an answer for that one. Ask me for a chord, a scale, a strum pattern or something to play along with.",
  };
}
