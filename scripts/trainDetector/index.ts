import path from 'node:path';
import { parseArgs } from 'node:util';

import { resolveProjectPath } from '../support/paths';
import { runCommand, runScript } from '../support/processes';
import { writeDataset } from './dataset';
import { loadSources } from './sources';

const HELD_OUT_WEIGHTS_PATH = resolveProjectPath('benchmarks/support/data/heldOutWeights.json');
const SHIPPED_WEIGHTS_PATH = resolveProjectPath('src/lib/audio/utterance/data/weights.json');

const GENERAL_RECIPE = { mixtureCount: 9000, speechProbability: 0.62, hasSlides: false };
const SLIDE_RECIPE = { mixtureCount: 3000, speechProbability: 0.4, hasSlides: true };

/** The held-out weights get no audio from the corpus, which can thus measure generalization. */
const DATASETS = {
  general: { ...GENERAL_RECIPE, firstSeed: 1, includeCorpusGuitars: false },
  corpusGeneral: { ...GENERAL_RECIPE, firstSeed: 100_001, includeCorpusGuitars: true },
  slides: { ...SLIDE_RECIPE, firstSeed: 200_001, includeCorpusGuitars: false },
  corpusSlides: { ...SLIDE_RECIPE, firstSeed: 300_001, includeCorpusGuitars: true },
};

type Fit = {
  weightsPath: string;
  datasetNames: (keyof typeof DATASETS)[];
  iterationCount: number;
  /** Continues from the weights at `weightsPath`, at half the learning rate. */
  isFineTuning?: boolean;
};

const FITS: Fit[] = [
  { weightsPath: HELD_OUT_WEIGHTS_PATH, datasetNames: ['general'], iterationCount: 8000 },
  {
    weightsPath: HELD_OUT_WEIGHTS_PATH,
    datasetNames: ['general', 'slides'],
    iterationCount: 5000,
    isFineTuning: true,
  },
  {
    weightsPath: SHIPPED_WEIGHTS_PATH,
    datasetNames: ['general', 'corpusGeneral'],
    iterationCount: 12_000,
  },
  {
    weightsPath: SHIPPED_WEIGHTS_PATH,
    datasetNames: ['general', 'corpusGeneral', 'slides', 'corpusSlides'],
    iterationCount: 7000,
    isFineTuning: true,
  },
];

runScript(async () => {
  const { sources, corpus, work } = parseArgs({
    options: { sources: { type: 'string' }, corpus: { type: 'string' }, work: { type: 'string' } },
  }).values;
  if (!sources || !corpus || !work) {
    console.error('Usage: npm run train:detector -- --sources DIR --corpus DIR --work DIR');
    return 2;
  }
  const getDatasetPath = (name: string) => path.resolve(work, `${name}.bin`);

  for (const [name, recipe] of Object.entries(DATASETS)) {
    console.log(`Generating dataset ${name}: ${recipe.mixtureCount} mixtures`);
    const audio = loadSources({
      sourceDirectory: path.resolve(sources),
      corpusDirectory: path.resolve(corpus),
      cacheDirectory: path.resolve(work, 'cache'),
      includeCorpusGuitars: recipe.includeCorpusGuitars,
    });
    writeDataset(getDatasetPath(name), audio, recipe);
  }

  for (const { weightsPath, datasetNames, iterationCount, isFineTuning } of FITS) {
    console.log(`Fitting ${weightsPath} to ${datasetNames.join(', ')}`);
    const exitCode = await runCommand('python3', [
      path.join(__dirname, 'fit.py'),
      ...datasetNames.map(getDatasetPath),
      `--iterations=${iterationCount}`,
      `--learning-rate=${isFineTuning ? 0.005 : 0.01}`,
      ...(isFineTuning ? [`--initial-weights=${weightsPath}`] : []),
      `--output=${weightsPath}`,
    ]);
    if (exitCode !== 0) return exitCode;
  }
  return 0;
});
