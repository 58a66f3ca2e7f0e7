import { parseNoteName } from '@fretside/core';
import * as z from 'zod';

import type { ToolDefinition } from '../model/types';

/** A call that the model can correct. The message goes back to it as the tool's result. */
export class ToolCallError extends Error {}

export interface Tool<Context, Result> {
  definition: ToolDefinition;
  /** Throws `ToolCallError` if `argumentsJson` is malformed or names nothing that exists. */
  run(argumentsJson: string, context: Context): Result;
}

/** The JSON Schema keywords that every provider accepts. The rest is checked on the server. */
const PORTABLE_KEYWORDS = ['type', 'description', 'properties', 'required', 'items', 'enum'];

function toPortableSchema(schema: z.ZodType): Record<string, unknown> {
  const { $schema: _, ...jsonSchema } = z.toJSONSchema(schema, {
    io: 'input',
    override({ jsonSchema: node }) {
      for (const keyword of Object.keys(node)) {
        if (!PORTABLE_KEYWORDS.includes(keyword)) delete node[keyword];
      }
    },
  });
  return jsonSchema;
}

function parseArguments(argumentsJson: string): unknown {
  try {
    // Models send null or "" for an optional argument that they mean to omit.
    return JSON.parse(argumentsJson, (_, value: unknown) =>
      value === null || value === '' ? undefined : value,
    );
  } catch {
    throw new ToolCallError('Arguments are not valid JSON');
  }
}

export function defineTool<Schema extends z.ZodObject, Context, Result>(
  name: string,
  description: string,
  schema: Schema,
  execute: (toolArguments: z.output<Schema>, context: Context) => Result,
): Tool<Context, Result> {
  return {
    definition: {
      type: 'function',
      function: { name, description, parameters: toPortableSchema(schema) },
    },
    run(argumentsJson, context) {
      const result = schema.safeParse(parseArguments(argumentsJson));
      if (!result.success) throw new ToolCallError(z.prettifyError(result.error));
      return execute(result.data, context);
    },
  };
}

/** A string argument that `parse` converts, or rejects by returning null. */
export function defineParsedArgument<Value>(parse: (text: string) => Value | null, hint: string) {
  return z
    .string()
    .describe(hint)
    .transform((text, context) => {
      const value = parse(text);
      if (value === null) context.addIssue({ code: 'custom', message: `Expected ${hint}` });
      return value ?? z.NEVER;
    });
}

export const noteArgument = defineParsedArgument(parseNoteName, 'a note name: C, F#, Bb');
