import * as z from 'zod';

import { creditBalanceSchema, epochMsSchema } from './account';
import { diagramSpecSchema } from './diagramSpec';
import {
  MAX_MEMORY_ITEM_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_RECORDING_SECONDS,
  MAX_TITLE_LENGTH,
  RECORDING_SAMPLE_RATE,
} from './limits';

export const AUDIO_REF_PREFIX = 'data:audio/wav;base64,';

/** Base64 of 16-bit mono samples, with one second to spare for the prefix and the WAV header. */
const MAX_AUDIO_REF_LENGTH = ((MAX_RECORDING_SECONDS + 1) * RECORDING_SAMPLE_RATE * 2 * 4) / 3;

export const conversationTitleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
export const messageTextSchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);
export const memoryTextSchema = z.string().trim().min(1).max(MAX_MEMORY_ITEM_LENGTH);

/** `users/{uid}/conversations/{id}`. `id` is the document id, here and below. */
export const conversationSchema = z.object({
  id: z.string(),
  title: z.string(),
  snippet: z.string(),
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
  deletedAt: epochMsSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** `users/{uid}/conversations/{id}/messages/{id}`. Sending and failed messages exist only in the app. */
export const messageSchema = z.object({
  id: z.string(),
  /** The message's index in its conversation, from 0. */
  sequenceNumber: z.int(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** `text` as a speech engine should say it. Empty for a user message. */
  speechText: z.string(),
  inputMode: z.enum(['text', 'voice']),
  diagrams: z.array(diagramSpecSchema),
  /** The memory items that this answer saved. */
  memoryItemIds: z.array(z.string()),
  creditsCharged: z.int(),
  createdAt: epochMsSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** `users/{uid}/memoryItems/{id}` */
export const memoryItemSchema = z.object({
  id: z.string(),
  text: z.string(),
  source: z.enum(['tutor', 'user']),
  createdAt: epochMsSchema,
});
export type MemoryItem = z.infer<typeof memoryItemSchema>;

/** `messageId` is the id of the user's message and the idempotency key of the turn. */
const turnIdFields = { conversationId: z.uuid(), messageId: z.uuid() };

export const chatRequestSchema = z.union([
  z.strictObject({ ...turnIdFields, text: messageTextSchema }),
  z.strictObject({
    ...turnIdFields,
    audioRef: z.string().max(Math.ceil(MAX_AUDIO_REF_LENGTH)).startsWith(AUDIO_REF_PREFIX),
    /** Enables spoken commands and the `not_a_question` outcome. */
    isHandsFree: z.boolean().optional(),
  }),
]);
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const voiceCommandSchema = z.enum([
  'repeat_answer',
  'play',
  'play_slower',
  'next_shape',
  'previous_shape',
  'talk_through',
  'stop_listening',
]);
export type VoiceCommand = z.infer<typeof voiceCommandSchema>;

/** Only `answered` is charged and stored. */
export const chatResponseSchema = z.discriminatedUnion('outcome', [
  z.object({
    outcome: z.literal('answered'),
    conversation: conversationSchema,
    userMessage: messageSchema,
    assistantMessage: messageSchema,
    savedMemoryItems: z.array(memoryItemSchema),
    /** True if a fact was not saved because the memory holds `MAX_MEMORY_ITEM_COUNT` items. */
    isMemoryFull: z.boolean(),
    balance: creditBalanceSchema,
  }),
  z.object({ outcome: z.literal('command'), command: voiceCommandSchema }),
  z.object({ outcome: z.literal('no_speech') }),
  z.object({ outcome: z.literal('not_a_question') }),
]);
export type ChatResponse = z.infer<typeof chatResponseSchema>;

export const addMemoryItemRequestSchema = z.strictObject({ text: memoryTextSchema });

export const REPORT_REASONS = ['incorrect', 'unhelpful', 'unsafe', 'offensive'] as const;

export const reportMessageRequestSchema = z.strictObject({
  conversationId: z.uuid(),
  messageId: z.uuid(),
  reason: z.enum(REPORT_REASONS),
});
