import { readFile } from 'node:fs/promises';

import * as z from 'zod';

import { createConfiguredModels } from '../../dev/functions/tutor/devModels';
import { resolveProjectPath } from '../support/paths';
import { runScript } from '../support/processes';
import { CHECK_NAMES, scoreCase, tutorCaseSchema, type CaseScore } from './scoreCase';

runScript(async () => {
  // There is no fallback to the stand-in, whose score would say nothing about a model.
  const { languageModel } = createConfiguredModels(process.env);
  const casePath = process.argv[2] ?? resolveProjectPath('test/cases/tutor-questions.json');
  const cases = z.array(tutorCaseSchema).parse(JSON.parse(await readFile(casePath, 'utf8')));

  const scores: CaseScore[] = [];
  for (const tutorCase of cases) {
    console.log(`\n> ${tutorCase.question}`);
    try {
      const score = await scoreCase(languageModel, tutorCase);
      const failedChecks = CHECK_NAMES.filter((name) => !score.checks[name]);
      console.log(score.answerText);
      console.log(
        `[${score.requestCount} requests] ${failedChecks.length > 0 ? `FAILED ${failedChecks.join(', ')}` : 'passed'}`,
      );
      scores.push(score);
    } catch (error) {
      console.log(`NO ANSWER: ${String(error)}`);
    }
  }

  console.log(`\nModel ${process.env.MODEL_CHAT}. A case without an answer fails every check.`);
  const formatCount = (count: number) => `${count}/${cases.length}`;
  console.table({
    answered: formatCount(scores.length),
    ...Object.fromEntries(
      CHECK_NAMES.map((name) => [
        name,
        formatCount(scores.filter(({ checks }) => checks[name]).length),
      ]),
    ),
  });
  return scores.length === cases.length ? 0 : 1;
});
