import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { RECORDING_SAMPLE_RATE } from '@fretside/core';
import { Note } from 'tonal';
import { z } from 'zod';

import { computeRms, convertToSampleCount, scaleSamples } from './signal';

export type Instrument = { midiNote: number; samples: Float32Array }[];
export type Sources = ReturnType<typeof loadSources>;

type SourceOptions = {
  /** Holds a clone of each repository that docs/utterance-detector.md lists. */
  sourceDirectory: string;
  corpusDirectory: string;
  cacheDirectory: string;
  includeCorpusGuitars: boolean;
};

const manifestSchema = z.array(
  z.object({
    file: z.string(),
    kind: z.enum(['note', 'playing', 'speech']),
    source: z.string(),
    speaker: z.string().optional(),
    midiNote: z.number().optional(),
  }),
);

/** The ESC-10 classes (CC BY) except the crying baby, by target number. ESC-50 is CC BY-NC. */
const ESC10_PATTERN = /-(0|1|10|11|12|21|38|40|41)\.wav$/;
/** The originals of these ESC-10 clips are under the CC Sampling Plus licence. */
const ESC10_EXCLUDED_PATTERN = /\/(1-40730|2-96460)-/;
/** The TONE3000 clips of named contributors. The others may share a guitar with the corpus. */
const TONE3000_CONTRIBUTED_PATTERN = /(Thrash|Decapitated) - Guitar\.wav$/;
const OTHER_INSTRUMENT_NAMES = ['bass-electric', 'harp', 'piano', 'cello', 'violin'];
const MAX_NOTE_SECONDS = 5;
const DECODE_BATCH_SIZE = 40;

/** Loads the training audio at 16 kHz. The speakers of the corpus are always excluded. */
export function loadSources(options: SourceOptions) {
  const { sourceDirectory, corpusDirectory, cacheDirectory, includeCorpusGuitars } = options;
  const manifest = manifestSchema.parse(
    JSON.parse(readFileSync(join(corpusDirectory, 'manifest.json'), 'utf8')),
  );
  const decode = (paths: string[]) => decodeFiles(paths, cacheDirectory);
  const listFiles = (directory: string, pattern: RegExp) =>
    readdirSync(join(sourceDirectory, directory), { recursive: true, encoding: 'utf8' })
      .map((path) => join(sourceDirectory, directory, path))
      .filter((path) => pattern.test(path))
      .sort();
  const loadFiles = (directory: string, pattern: RegExp) => decode(listFiles(directory, pattern));

  /** The first capture group of `pattern` is the note name, with "s" for a sharp. */
  function loadInstrument(directory: string, pattern: RegExp): Instrument {
    const paths = listFiles(directory, pattern);
    return decode(paths).map((samples, index) => ({
      midiNote: Note.midi(pattern.exec(paths[index]!)![1]!.replace('s', '#'))!,
      samples: prepareNote(samples),
    }));
  }
  const loadToneJsInstrument = (name: string) =>
    loadInstrument(`tonejs-instruments/samples/${name}`, /\/([A-G]s?[1-6])\.wav$/);

  const corpusSpeakers = new Set(manifest.map((entry) => entry.speaker));
  const sentencePaths = listFiles('Resemblyzer/audio_data', /librispeech.*\.flac$/).filter(
    (path) => !corpusSpeakers.has(/(\d+)-\d+-\d+\.flac$/.exec(path)![1]),
  );
  const corpusGuitarEntries = includeCorpusGuitars ? manifest : [];
  const decodeCorpusFile = (file: string) => decode([join(corpusDirectory, file)])[0]!;
  const corpusNotes = corpusGuitarEntries.filter((entry) => entry.kind === 'note');
  const shinyguitar = 'karoryfer.shinyguitar/Samples';

  return {
    sentences: decode(sentencePaths),
    words: loadFiles('AudioMNIST/data', /_[01]\.wav$/),
    guitars: [
      loadToneJsInstrument('guitar-nylon'),
      loadInstrument(`${shinyguitar}/acoustic`, /\/([a-g]b?\d)_vl\d_rr[12]/),
      loadInstrument(`${shinyguitar}/electric`, /\/([a-g]b?\d)_vl\d_rr[12]/),
      ...[...new Set(corpusNotes.map((entry) => entry.source))].map((source) =>
        corpusNotes
          .filter((entry) => entry.source === source)
          .map((entry) => ({
            midiNote: entry.midiNote!,
            samples: prepareNote(decodeCorpusFile(entry.file)),
          })),
      ),
    ],
    otherInstruments: OTHER_INSTRUMENT_NAMES.map(loadToneJsInstrument),
    stringNoises: loadFiles(shinyguitar, /(release|mute_|perc_)[^/]*\.wav$/).map(prepareNote),
    performances: [
      ...loadFiles('DryGuitarSamples/Samples', /\.wav$/),
      ...loadFiles(
        'neural-amp-modeler-wasm/library/inputs',
        includeCorpusGuitars ? / (Guitar|Bass)\.wav$/ : TONE3000_CONTRIBUTED_PATTERN,
      ),
      ...corpusGuitarEntries
        .filter((entry) => entry.kind === 'playing' && entry.source !== 'tone3000')
        .map((entry) => decodeCorpusFile(entry.file)),
    ],
    environmentSounds: decode(
      listFiles('ESC-50/audio', ESC10_PATTERN).filter((path) => !ESC10_EXCLUDED_PATTERN.test(path)),
    ),
  };
}

/** Trims a note to its onset and scales its first 0.3 s to unit RMS. */
function prepareNote(samples: Float32Array): Float32Array {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const onsetIndex = samples.findIndex((sample) => Math.abs(sample) > 0.05 * peak);
  const startIndex = Math.max(0, onsetIndex - convertToSampleCount(0.004));
  const note = samples.slice(startIndex, startIndex + convertToSampleCount(MAX_NOTE_SECONDS));
  scaleSamples(note, 1 / computeRms(note.subarray(0, convertToSampleCount(0.3))));
  return note;
}

/** Decodes to mono float samples with ffmpeg, and keeps the results in `cacheDirectory`. */
function decodeFiles(paths: string[], cacheDirectory: string): Float32Array[] {
  mkdirSync(cacheDirectory, { recursive: true });
  const getCachePath = (path: string) =>
    join(cacheDirectory, createHash('sha256').update(path).digest('hex'));
  const format = ['-ac', '1', '-ar', String(RECORDING_SAMPLE_RATE), '-f', 'f32le'];
  const uncachedPaths = paths.filter((path) => !existsSync(getCachePath(path)));
  while (uncachedPaths.length > 0) {
    const batch = uncachedPaths.splice(0, DECODE_BATCH_SIZE);
    execFileSync('ffmpeg', [
      ...batch.flatMap((path) => ['-i', path]),
      ...batch.flatMap((path, index) => ['-map', `${index}:a`, ...format, getCachePath(path)]),
      '-loglevel',
      'error',
    ]);
  }
  return paths.map(
    (path) => new Float32Array(new Uint8Array(readFileSync(getCachePath(path))).buffer),
  );
}
