import type {
  ChatCompletionFunctionTool,
  ChatCompletionMessageFunctionToolCall,
  ChatCompletionMessageParam,
} from 'openai/resources/chat/completions';

export type ModelMessage = ChatCompletionMessageParam;
export type ToolDefinition = ChatCompletionFunctionTool;
export type ToolCall = ChatCompletionMessageFunctionToolCall;

export interface ModelRequest {
  messages: ModelMessage[];
  tools: ToolDefinition[];
  toolChoice: 'required' | 'auto' | 'none';
}

export interface ModelReply {
  text: string;
  /** As the provider sent them. Gemini refuses a request that does not echo its extra fields. */
  toolCalls: ToolCall[];
}

export interface LanguageModel {
  createReply(request: ModelRequest, signal: AbortSignal): Promise<ModelReply>;
}

export interface Recording {
  userId: string;
  /** A validated 16 kHz mono WAV file. */
  wavFile: Buffer;
}

export interface Transcriber {
  /** Resolves to an empty string if the recording has no words. */
  transcribeRecording(recording: Recording, signal: AbortSignal): Promise<string>;
}

export interface TutorModels {
  languageModel: LanguageModel;
  transcriber: Transcriber;
}
