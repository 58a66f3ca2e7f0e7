import { formatNoteName, getPitchClass, STANDARD_TUNING } from '@fretside/core';
import fc from 'fast-check';
import { Chord, Interval, Note } from 'tonal';

import { renderDiagram } from '@/lib/diagrams/diagramAudio';
import { getAnswerHint, getAnswerName } from '@/locales/earTrainingText';

import { containsNote } from '../../../../test/support/audioAnalysis';
import { createRandomGenerator } from '../../../../test/support/tones';
import { EXERCISE_TYPES } from '../answers';
import { resolveChoice, resolveChoices } from '../choiceDiagrams';
import { LEVELS, listChoiceSets } from '../levels';
import { createExampleQuestion, generateQuestions, getPositionMidi } from '../questions';

const EXERCISES = EXERCISE_TYPES.flatMap((type) => LEVELS.map((level) => ({ type, level })));

function listAnswers(exercise) {
  return [
    ...new Map(
      listChoiceSets(exercise).flatMap((set) => set.map((answer) => [answer.id, answer])),
    ).values(),
  ];
}

function createWeakSpot(answer) {
  return { answer, confusedAnswer: answer, missCount: 3, attemptCount: 3 };
}

function generateRounds(exercise, roundCount, weakSpots = []) {
  const getRandom = createRandomGenerator(11);
  return Array.from({ length: roundCount }, () =>
    generateQuestions(exercise, weakSpots, getRandom),
  ).flat();
}

/** Runs `check` on rounds of the given exercises, with any weak spots and either spelling. */
function checkRounds(exercises, check) {
  const roundArbitrary = fc
    .constantFrom(...exercises)
    .chain((exercise) =>
      fc
        .tuple(fc.subarray(listAnswers(exercise)), fc.nat())
        .map(([weakAnswers, seed]) =>
          generateQuestions(exercise, weakAnswers.map(createWeakSpot), createRandomGenerator(seed)),
        ),
    );
  fc.assert(fc.property(roundArbitrary, fc.boolean(), check), { seed: 7, numRuns: 45 });
}

/** Runs `check` on every choice, since each can be played for comparison. */
function checkChoices(type, check) {
  const exercises = EXERCISES.filter((exercise) => !type || exercise.type === type);
  checkRounds(exercises, (questions, preferFlats) => {
    for (const question of questions) {
      for (const { choice, diagram } of resolveChoices(question, preferFlats)) {
        const midis = diagram.playback.markerIndexes.map((index) => diagram.markers[index].midi);
        check({ question, choice, diagram, midis, preferFlats });
      }
    }
  });
}

function getRootName(midi) {
  return Note.pitchClass(Note.fromMidi(midi));
}

function toAsciiName(noteName) {
  return noteName.replaceAll('♯', '#').replaceAll('♭', 'b');
}

describe('the sounding notes', () => {
  it('form the labelled interval, in the stated direction', () => {
    const qualityLetters = { Minor: 'm', Major: 'M', Perfect: 'P' };
    checkChoices('interval', ({ question, choice, midis }) => {
      const name = getAnswerName(choice, false);
      const [quality, ordinal] = name.split(' ');
      const expectedSemitones =
        { Tritone: 6, Octave: 12 }[name] ??
        Interval.semitones(`${parseInt(ordinal)}${qualityLetters[quality]}`);
      expect(midis).toHaveLength(2);
      expect(midis[1] - midis[0]).toBe(expectedSemitones * (question.isDescending ? -1 : 1));
    });
  });

  it('are every tone of the named chord, on four strings, with the root in the bass', () => {
    checkChoices('chord_quality', ({ choice, diagram, midis }) => {
      const { notes } = Chord.getChord(choice.quality, getRootName(midis[0]));
      expect(new Set(midis.map(getPitchClass))).toEqual(new Set(notes.map(Note.chroma)));
      expect(midis).toHaveLength(4);
      expect(Math.min(...midis)).toBe(midis[0]);
      expect(new Set(Chord.get(toAsciiName(diagram.name)).notes.map(Note.chroma))).toEqual(
        new Set(notes.map(Note.chroma)),
      );
    });
  });

  it('are the open string and then the named note on that string', () => {
    checkChoices('note_on_string', ({ question, choice, diagram, midis, preferFlats }) => {
      const { stringIndex } = question.origin;
      expect(midis[0]).toBe(STANDARD_TUNING[stringIndex]);
      expect(getAnswerName(choice, preferFlats)).toBe(formatNoteName(midis[1], preferFlats));
      expect(diagram.markers.map((marker) => marker.stringIndex)).toEqual([
        stringIndex,
        stringIndex,
      ]);
    });
  });

  it('start on the same note for every choice', () => {
    checkChoices(null, ({ question, midis }) => {
      expect(midis[0]).toBe(getPositionMidi(question.origin));
    });
  });

  it.each(EXERCISE_TYPES)('of a %s question are in the rendered audio', async (type) => {
    const [question] = generateRounds({ type, level: 3 }, 1);
    const diagram = resolveChoice(question, question.answer, false);
    const clip = await renderDiagram(diagram);
    diagram.markers.forEach(({ midi }, index) => {
      expect(containsNote(clip, midi, clip.onsetSeconds[index], 0.8)).toBe(true);
    });
  });
});

describe('the neck', () => {
  it('shows each note in view, within twelve frets, at its pitch and under its name', () => {
    checkChoices(null, ({ diagram: { markers, fretRange } }) => {
      const misplacedMarkers = markers.filter(
        ({ stringIndex, fret, midi, noteName }) =>
          fret < Math.max(0, fretRange.firstFret) ||
          fret > Math.min(12, fretRange.lastFret) ||
          STANDARD_TUNING[stringIndex] + fret !== midi ||
          Note.chroma(toAsciiName(noteName)) !== getPitchClass(midi),
      );
      expect(misplacedMarkers).toEqual([]);
    });
  });

  it('has an example and a hint for every answer', () => {
    for (const answer of EXERCISES.flatMap(listAnswers)) {
      const { markers } = resolveChoice(createExampleQuestion(answer), answer, true);
      expect(markers.length).toBeGreaterThan(1);
      expect(getAnswerHint(answer, false)).toMatch(/\.$/);
    }
  });
});

describe('a round', () => {
  it('has ten questions whose choices have distinct names and include the answer', () => {
    checkRounds(EXERCISES, (questions, preferFlats) => {
      expect(questions).toHaveLength(10);
      for (const { answer, choices } of questions) {
        const names = choices.map((choice) => getAnswerName(choice, preferFlats));
        expect(new Set(names).size).toBe(choices.length);
        expect(choices).toContain(answer);
      }
    });
  });

  it('never plays the same sound twice in a row', () => {
    checkRounds(EXERCISES, (questions) => {
      const sounds = questions.map(({ answer, origin }) => answer.id + getPositionMidi(origin));
      expect(sounds.filter((sound, index) => sound === sounds[index - 1])).toEqual([]);
    });
  });

  it('does not offer the previous answer, unless only two exist', () => {
    const exercises = EXERCISES.filter((exercise) => listAnswers(exercise).length > 2);
    checkRounds(exercises, (questions) => {
      questions.slice(1).forEach(({ choices }, index) => {
        expect(choices.map(({ id }) => id)).not.toContain(questions[index].answer.id);
      });
    });
  });

  it.each([0, 1 - Number.EPSILON / 2])('can be generated from the extreme value %p', (value) => {
    for (const exercise of EXERCISES) {
      const questions = generateQuestions(exercise, [], () => value);
      expect(questions.filter(({ answer, choices }) => choices.includes(answer))).toHaveLength(10);
    }
  });
});

describe.each(EXERCISES)('$type, level $level', (exercise) => {
  const answers = listAnswers(exercise);
  const questions = generateRounds(exercise, 300);

  function expectUniformIndexes(indexes) {
    const choiceCount = questions[0].choices.length;
    for (let choiceIndex = 0; choiceIndex < choiceCount; choiceIndex++) {
      const share = indexes.filter((index) => index === choiceIndex).length / indexes.length;
      expect(Math.abs(share - 1 / choiceCount)).toBeLessThan(0.03);
    }
  }

  it('asks for each of its answers', () => {
    expect(new Set(questions.map(({ answer }) => answer.id)).size).toBe(answers.length);
  });

  it('puts the answer on each button equally often, also with a weak spot', () => {
    const weightedQuestions = generateRounds(exercise, 300, [createWeakSpot(answers[0])]);
    expectUniformIndexes(weightedQuestions.map(({ answer, choices }) => choices.indexOf(answer)));
  });

  it('makes each member of a choice set equally likely', () => {
    expectUniformIndexes(
      questions.map(({ answer, choices }) => {
        const answerIds = answers.map(({ id }) => id);
        const rank = answerIds.indexOf(answer.id);
        return choices.filter(({ id }) => answerIds.indexOf(id) < rank).length;
      }),
    );
  });
});

describe('levels', () => {
  it.each(EXERCISE_TYPES)('of %s keep the earlier answers and add more', (type) => {
    const [first, second, third] = LEVELS.map((level) =>
      listAnswers({ type, level }).map(({ id }) => id),
    );
    expect(second).toEqual(expect.arrayContaining(first));
    expect(third).toEqual(expect.arrayContaining(second));
    expect(first.length).toBeLessThan(second.length);
    expect(second.length).toBeLessThan(third.length);
  });

  it.each(EXERCISES.filter((exercise) => listAnswers(exercise).length > 2))(
    'ask for a weak spot more often: $type, level $level',
    (exercise) => {
      const answers = listAnswers(exercise);
      for (const weakAnswer of [answers[0], answers[2], answers.at(-1)]) {
        const countQuestions = (weakSpots) =>
          generateRounds(exercise, 200, weakSpots).filter(
            ({ answer }) => answer.id === weakAnswer.id,
          ).length;
        expect(countQuestions([createWeakSpot(weakAnswer)])).toBeGreaterThan(
          1.5 * countQuestions([]),
        );
      }
    },
  );
});
