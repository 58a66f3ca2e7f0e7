import { formatNoteName, type ResolvedShape } from '@fretside/core';

import type { Answer } from '@/lib/earTraining/answers';
import type { Exercise } from '@/lib/earTraining/levels';
import { getPositionMidi, type Question } from '@/lib/earTraining/questions';

import { describePosition } from './diagramText';
import { i18n } from './i18n';

const { t } = i18n;

function getIntervalTexts(semitones: number) {
  return t('earTraining.intervals', { returnObjects: true })[semitones - 1]!;
}

function getStringName(stringIndex: number): string {
  return t('earTraining.strings', { returnObjects: true })[stringIndex]!;
}

export function getExerciseTitle({ type, level }: Exercise): string {
  const exercise = t(`earTraining.exercises.${type}.name`);
  return t('earTraining.exerciseTitle', { exercise, level });
}

/** Returns the label of a choice: "Major 3rd", "Minor", "C♯". */
export function getAnswerName(answer: Answer, preferFlats: boolean): string {
  switch (answer.type) {
    case 'interval':
      return getIntervalTexts(answer.semitones).name;
    case 'chord_quality':
      return t(`earTraining.qualities.${answer.quality}.name`);
    case 'note_on_string':
      return formatNoteName(getPositionMidi(answer), preferFlats);
  }
}

/** Returns a name that is clear outside its exercise: "Minor chord", "C♯ on the A string". */
export function getFullAnswerName(answer: Answer, preferFlats: boolean): string {
  const name = getAnswerName(answer, preferFlats);
  if (answer.type === 'interval') return name;
  if (answer.type === 'chord_quality') return t('earTraining.chordName', { quality: name });
  return t('earTraining.noteOnString', { note: name, string: getStringName(answer.stringIndex) });
}

/** Says what to listen for. The text is the same for all of a question's choices. */
export function getQuestionCue({ answer, origin, isDescending }: Question): string {
  switch (answer.type) {
    case 'interval':
      return t(isDescending ? 'earTraining.cues.descending' : 'earTraining.cues.ascending');
    case 'chord_quality':
      return t('earTraining.cues.chord');
    case 'note_on_string':
      return t('earTraining.cues.openString', { string: getStringName(origin.stringIndex) });
  }
}

/** Says what was played: "C → E · Up 4 semitones", "Cm7 · C E♭ G B♭", "A string, fret 3 · Minor 3rd". */
export function getAnswerDetail(
  answer: Answer,
  diagram: ResolvedShape,
  isDescending: boolean,
): string {
  switch (answer.type) {
    case 'interval': {
      const distanceKey = isDescending ? 'earTraining.semitonesDown' : 'earTraining.semitonesUp';
      return `${diagram.noteNames.join(' → ')} · ${t(distanceKey, { count: answer.semitones })}`;
    }
    case 'chord_quality':
      return `${diagram.name} · ${diagram.noteNames.join(' ')}`;
    case 'note_on_string':
      return `${describePosition(answer)} · ${getIntervalTexts(answer.fret).name}`;
  }
}

/** Says how to recognize the answer's sound. A note is recognized by its interval from the open string. */
export function getAnswerHint(answer: Answer, isDescending: boolean): string {
  if (answer.type === 'chord_quality') return t(`earTraining.qualities.${answer.quality}.hint`);
  const semitones = answer.type === 'interval' ? answer.semitones : answer.fret;
  return getIntervalTexts(semitones)[isDescending ? 'down' : 'up'];
}
