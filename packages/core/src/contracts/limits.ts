export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_TITLE_LENGTH = 60;
export const MAX_MEMORY_ITEM_LENGTH = 200;
export const MAX_MEMORY_ITEM_COUNT = 50;
export const MAX_CARD_COUNT = 5;
export const CONTEXT_MESSAGE_COUNT = 20;

export const RECORDING_SAMPLE_RATE = 16_000;
export const MAX_RECORDING_SECONDS = 60;
export const MIN_SPEECH_SECONDS = 0.5;

export const LOGIN_CODE_LENGTH = 6;
export const LOGIN_CODE_LIFETIME_MINUTES = 10;
export const LOGIN_CODE_RESEND_SECONDS = 60;

/** Credits per turn, by input mode. */
export const TURN_COSTS = { text: 1, voice: 3 } as const;

/** Each deadline is below the next, so that a slow turn is refunded before the app gives up. */
export const MODEL_DEADLINE_SECONDS = 45;
export const CHAT_FUNCTION_TIMEOUT_SECONDS = 60;
export const CHAT_CLIENT_TIMEOUT_SECONDS = 70;
