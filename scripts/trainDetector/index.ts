import path from 'node:path';
import { parseArgs } from 'node:util';

import { resolveProjectPath } from '../support/paths';
import { runCommand, runScript } from '../support/processes';
import { writeDataset } from './dataset';
import { loadSources } from './sources';

const HELD_OUT_WEIGHTS_PATH = resolveProjectPath('benchmarks/support/data/heldOutWeights.json');
const SHIPPED_WEIGHTS_PATH = resolveProjectPath('src/lib/audio/utterance/data/weights.json');

/** The first stage has no audio from the corpus. The second continues with its guitars added. */
const STAGES = [
  {
    includeCorpusGuitars: false,
    firstSeed: 1,
    mixtureCount: 12_000,
    fitArguments: ['--iterations=12000', '--learning-rate=0.01'],
    weightsArguments: ['--output', HELD_OUT_WEIGHTS_PATH],
  },
  {
    includeCorpusGuitars: true,
    firstSeed: 100_001,
    mixtureCount: 12_000,
    fitArguments: ['--iterations=8000', '--learning-rate=0.005'],
    weightsArguments: [
      '--initial-weights',
      HELD_OUT_WEIGHTS_PATH,
      '--output',
      SHIPPED_WEIGHTS_PATH,
    ],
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

  const datasetPaths: string[] = [];
  for (const [index, stage] of STAGES.entries()) {
    console.log(`Stage ${index + 1}: generating ${stage.mixtureCount} mixtures`);
    const audio = loadSources({
      sourceDirectory: path.resolve(sources),
      corpusDirectory: path.resolve(corpus),
      cacheDirectory: path.resolve(work, 'cache'),
      includeCorpusGuitars: stage.includeCorpusGuitars,
    });
    const datasetPath = path.resolve(work, `stage${index + 1}.bin`);
    writeDataset(datasetPath, audio, stage.firstSeed, stage.mixtureCount);
    datasetPaths.push(datasetPath);

    const exitCode = await runCommand('python3', [
      path.join(__dirname, 'fit.py'),
      ...datasetPaths,
      ...stage.fitArguments,
      ...stage.weightsArguments,
    ]);
    if (exitCode !== 0) return exitCode;
  }
  return 0;
});
