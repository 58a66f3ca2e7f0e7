import type { Random } from './random';

export type NoteEvent = {
  startSeconds: number;
  durationSeconds: number;
  midiNote: number;
  gain: number;
  /** Pitch deviation in semitones, by time since the start of the note. */
  getBend: (seconds: number) => number;
  /** Time constant of palm or fret-hand muting. */
  mutingSeconds?: number;
  attackSeconds?: number;
};

/** Returns the notes of one passage, timed from its start. */
type Style = (durationSeconds: number, random: Random) => NoteEvent[];

const OPEN_STRING_NOTES = [40, 45, 50, 55, 59, 64];
const CHORD_INTERVALS = [
  [0, 4, 7],
  [0, 3, 7],
  [0, 4, 7, 10],
  [0, 3, 7, 10],
  [0, 4, 7, 11],
  [0, 5, 7],
  [0, 2, 4, 10],
];
const getNoBend = () => 0;

function drawChord(random: Random): number[] {
  const root = random.drawInteger(0, 11);
  const intervals = random.drawItem(CHORD_INTERVALS);
  const lowestFret = random.drawBoolean(0.6) ? 0 : random.drawInteger(1, 10);
  return OPEN_STRING_NOTES.slice(random.drawInteger(0, 2)).map((openNote) => {
    let midiNote = openNote + lowestFret;
    while (!intervals.includes((midiNote - root) % 12)) midiNote++;
    return midiNote;
  });
}

/** Returns a pitch curve: a bend, a slide, a hammer-on or a trill, with or without vibrato. */
function drawBend(durationSeconds: number, random: Random): NoteEvent['getBend'] {
  const startSeconds = random.drawUniform(0, Math.min(0.25, 0.5 * durationSeconds));
  const rampSeconds = random.drawLogUniform(0.04, 0.4);
  const holdSeconds = random.drawUniform(0, 0.25);
  const interval = random.drawItem([1, 1, 2, 2, 2, 3, 4, 5]);
  const direction = random.drawBoolean(0.6) ? 1 : -1;
  const slideInterval = direction * random.drawInteger(2, 12);
  const trillSeconds = random.drawUniform(0.055, 0.16);
  const legatoIntervals = Array.from({ length: 16 }, () => random.drawInteger(-3, 5));
  const getRamp = (seconds: number) =>
    0.5 - 0.5 * Math.cos(Math.PI * Math.max(0, Math.min(1, seconds / rampSeconds)));
  const getCurve = random.drawItem<NoteEvent['getBend']>([
    getNoBend,
    getNoBend,
    (seconds) => interval * getRamp(seconds),
    (seconds) => direction * interval * (getRamp(seconds) - 1),
    (seconds) => interval * (getRamp(seconds) - getRamp(seconds - rampSeconds - holdSeconds)),
    (seconds) => Math.round(slideInterval * getRamp(seconds)),
    (seconds) => slideInterval * getRamp(seconds / 2),
    (seconds) => (seconds > 0.05 ? direction * interval : 0),
    (seconds) => interval * (Math.floor(Math.max(0, seconds) / trillSeconds) % 2),
    (seconds) => legatoIntervals[Math.floor(Math.max(0, seconds) / trillSeconds) % 16]!,
  ]);
  const vibratoDepth = random.drawBoolean(0.55) ? random.drawLogUniform(0.08, 0.9) : 0;
  const vibratoRate = 2 * Math.PI * random.drawUniform(3.5, 8);
  return (seconds) =>
    getCurve(seconds - startSeconds) +
    vibratoDepth *
      getRamp(seconds - holdSeconds) *
      Math.sin(vibratoRate * seconds + 0.7 * Math.sin(4 * seconds));
}

/** Returns the onsets of a rhythm with rests, swing and timing error. */
function drawOnsets(durationSeconds: number, stepSeconds: number, random: Random) {
  const restProbability = random.drawUniform(0, 0.5);
  const swing = random.drawBoolean(0.25) ? 0.3 : 0;
  const times: number[] = [];
  for (let stepIndex = 0; stepIndex * stepSeconds < durationSeconds; stepIndex++) {
    if (stepIndex > 0 && random.drawBoolean(restProbability)) continue;
    times.push((stepIndex + swing * (stepIndex % 2)) * stepSeconds + random.drawUniform(0, 0.02));
  }
  return times.map((startSeconds, index) => ({
    startSeconds,
    durationSeconds: Math.max(0.05, (times[index + 1] ?? durationSeconds) - startSeconds),
    gain: random.drawLogUniform(0.4, 1),
    getBend: getNoBend,
  }));
}

function strumChord(chord: number[], stroke: Omit<NoteEvent, 'midiNote'>, random: Random) {
  const spreadSeconds = random.drawLogUniform(0.002, Math.min(0.05, stroke.durationSeconds / 6));
  const strings = random.drawBoolean(0.6) ? chord : chord.slice(-4).reverse();
  return strings.map((midiNote, index) => ({
    ...stroke,
    midiNote,
    startSeconds: stroke.startSeconds + index * spreadSeconds,
    gain: stroke.gain * random.drawUniform(0.3, 0.6),
  }));
}

const composeStrumming: Style = (durationSeconds, random) => {
  const muteProbability = random.drawItem([0, 0, 0.2, 0.6]);
  const legato = random.drawBoolean(0.65) ? 1 : random.drawUniform(0.4, 0.9);
  let chord = drawChord(random);
  return drawOnsets(durationSeconds, random.drawLogUniform(0.11, 0.6), random).flatMap((onset) => {
    if (random.drawBoolean(0.18)) chord = drawChord(random);
    const stroke = {
      ...onset,
      durationSeconds: legato * onset.durationSeconds,
      mutingSeconds: random.drawBoolean(muteProbability) ? random.drawUniform(0.008, 0.04) : 0,
      getBend: random.drawBoolean(0.06) ? drawBend(onset.durationSeconds, random) : getNoBend,
    };
    return strumChord(chord, stroke, random);
  });
};

const composeRingingChords: Style = (durationSeconds, random) =>
  drawOnsets(durationSeconds, random.drawUniform(1.2, 5), random).flatMap((onset) =>
    strumChord(drawChord(random), onset, random),
  );

const composeFingerpicking: Style = (durationSeconds, random) => {
  let chord = drawChord(random);
  return drawOnsets(durationSeconds, random.drawLogUniform(0.1, 0.45), random).flatMap((onset) => {
    if (random.drawBoolean(0.12)) chord = drawChord(random);
    return Array.from({ length: random.drawItem([1, 1, 1, 2, 3]) }, () => ({
      ...onset,
      midiNote: random.drawItem(chord),
      durationSeconds: random.drawUniform(0.3, 1.6),
      getBend: random.drawBoolean(0.06) ? drawBend(0.4, random) : getNoBend,
    }));
  });
};

const composeRiff: Style = (durationSeconds, random) => {
  const root = random.drawInteger(36, 50);
  return drawOnsets(durationSeconds, random.drawLogUniform(0.08, 0.3), random).flatMap((onset) => {
    const isMuted = random.drawBoolean(0.6);
    const midiNote = root + (isMuted ? 0 : random.drawInteger(0, 10));
    // A hard attack on a low string starts sharp.
    const sharpness = random.drawUniform(0, 0.6);
    const stroke = {
      ...onset,
      mutingSeconds: isMuted ? random.drawUniform(0.04, 0.2) : 0,
      getBend: random.drawBoolean(0.15)
        ? drawBend(onset.durationSeconds, random)
        : (seconds: number) => sharpness * Math.exp(-8 * seconds),
    };
    const chord = [midiNote, midiNote + 7, midiNote + 12].slice(0, random.drawInteger(1, 3));
    return strumChord(chord, stroke, random);
  });
};

const composeLead: Style = (durationSeconds, random) => {
  const bendProbability = random.drawUniform(0.1, 1);
  const doubleStopProbability = random.drawItem([0, 0, 0.15, 0.6]);
  const softAttackProbability = random.drawItem([0, 0.3, 0.8]);
  const legato = random.drawBoolean(0.7) ? 1 : random.drawUniform(0.5, 1);
  let midiNote = random.drawInteger(43, 78);
  return drawOnsets(durationSeconds, random.drawLogUniform(0.08, 0.6), random).flatMap((onset) => {
    midiNote = Math.max(40, Math.min(84, midiNote + random.drawInteger(-5, 5)));
    const note = {
      ...onset,
      midiNote,
      durationSeconds: legato * onset.durationSeconds,
      attackSeconds: random.drawBoolean(softAttackProbability)
        ? random.drawLogUniform(0.005, 0.08)
        : 0,
      getBend: random.drawBoolean(bendProbability)
        ? drawBend(onset.durationSeconds, random)
        : getNoBend,
    };
    if (!random.drawBoolean(doubleStopProbability)) return [note];
    const getBend = random.drawItem([note.getBend, getNoBend]);
    return [note, { ...note, getBend, midiNote: midiNote + random.drawItem([2, 3, 4, 5, 9, 12]) }];
  });
};

/** Lead playing is repeated because it is the style that most resembles speech. */
const STYLES = [
  composeStrumming,
  composeStrumming,
  composeRingingChords,
  composeFingerpicking,
  composeRiff,
  composeLead,
  composeLead,
  composeLead,
];

/** Returns passages in random styles, some separated by rests. */
export function composeScore(durationSeconds: number, random: Random): NoteEvent[] {
  const notes: NoteEvent[] = [];
  for (let offsetSeconds = 0; offsetSeconds < durationSeconds;) {
    const passageSeconds = Math.min(random.drawUniform(1, 12), durationSeconds - offsetSeconds);
    for (const note of random.drawItem(STYLES)(passageSeconds, random)) {
      notes.push({ ...note, startSeconds: offsetSeconds + note.startSeconds });
    }
    offsetSeconds += passageSeconds + (random.drawBoolean(0.4) ? random.drawUniform(0.1, 1.2) : 0);
  }
  return notes;
}

/**
 * Returns a long slide on the low strings: down, up, or there and back. Its pitch range and
 * contour are those of a man's voice.
 */
export function composeSlide(random: Random): NoteEvent[] {
  const durationSeconds = random.drawUniform(0.25, 1.1);
  const lowNote = random.drawInteger(37, 50);
  const interval = random.drawUniform(3, 15);
  const turnProgress = random.drawUniform(0.3, 0.7);
  const getTriangle = (progress: number) =>
    Math.min(progress / turnProgress, (1 - progress) / (1 - turnProgress));
  const getHeight = random.drawItem<(progress: number) => number>([
    (progress) => progress,
    (progress) => 1 - progress,
    getTriangle,
    (progress) => 1 - getTriangle(progress),
  ]);
  const delaySeconds = random.drawItem([0, 0.2, 0.4]) * durationSeconds;
  const exponent = random.drawLogUniform(0.7, 1.6);
  const isFretted = random.drawBoolean(0.6);
  const getBend = (seconds: number) => {
    const progress = (seconds - delaySeconds) / (durationSeconds - delaySeconds);
    const semitones = interval * (getHeight(Math.max(0, Math.min(1, progress))) ** exponent - 0.5);
    return isFretted ? Math.round(semitones) : semitones;
  };
  const stroke = {
    startSeconds: 0,
    durationSeconds,
    gain: 1,
    getBend,
    mutingSeconds: random.drawBoolean(0.4) ? random.drawUniform(0.15, 0.6) : 0,
    attackSeconds: random.drawBoolean(0.5) ? random.drawLogUniform(0.01, 0.2) : 0,
  };
  const intervals = random.drawItem([[0], [0], [0], [0, 5], [0, 7], [0, 7, 12], [0, 7, 12, 16]]);
  return intervals.map((offset) => ({
    ...stroke,
    midiNote: lowNote + Math.round(interval / 2) + offset,
  }));
}
