import * as z from 'zod';

import { configurationSchema } from '../../../functions/src/configuration';
import type { ServerContext } from '../../../functions/src/runtime/serverContext';
import { createChatCompletionsModels } from '../../../functions/src/tutor/model/chatCompletions';
import type { TutorModels } from '../../../functions/src/tutor/model/types';
import { standInModel } from './standInModel';
import { createStandInTranscriber } from './standInTranscriber';

const environmentSchema = configurationSchema
  .pick({ MODEL_BASE_URL: true, MODEL_API_KEY: true, MODEL_CHAT: true, MODEL_TRANSCRIPTION: true })
  .partial({ MODEL_TRANSCRIPTION: true });

/** Creates the real adapters from the environment, or throws an error that names each variable. */
export function createConfiguredModels(
  environment: Record<string, string | undefined>,
): TutorModels {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid model settings:\n${z.prettifyError(result.error)}`);
  const { MODEL_BASE_URL, MODEL_API_KEY, MODEL_CHAT, MODEL_TRANSCRIPTION } = result.data;
  return createChatCompletionsModels({
    baseUrl: MODEL_BASE_URL,
    apiKey: MODEL_API_KEY,
    chatModel: MODEL_CHAT,
    transcriptionModel: MODEL_TRANSCRIPTION ?? MODEL_CHAT,
  });
}

/** Returns the real adapters if `MODEL_BASE_URL` is set, and the stand-ins otherwise. */
export function createDevModels(context: ServerContext): TutorModels {
  if (process.env.MODEL_BASE_URL) return createConfiguredModels(process.env);
  return { languageModel: standInModel, transcriber: createStandInTranscriber(context) };
}
