import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A reply that calls tools. Each call is `[name, arguments]`; a string is sent as raw JSON. */
export function createToolReply(...calls) {
  return {
    text: '',
    toolCalls: calls.map(([name, toolArguments], index) => ({
      id: `call_${index}`,
      type: 'function',
      function: {
        name,
        arguments:
          typeof toolArguments === 'string' ? toolArguments : JSON.stringify(toolArguments),
      },
    })),
  };
}

export function createTextReply(text) {
  return { text, toolCalls: [] };
}

/** A `LanguageModel` that gives `replies` in order and then repeats the last. A function is awaited. */
export function createScriptedModel(...replies) {
  const requests = [];
  return {
    requests,
    async createReply(request) {
      const reply = replies[requests.length] ?? replies.at(-1);
      requests.push(request);
      return typeof reply === 'function' ? reply() : reply;
    },
  };
}

export function sendCompletion(response, message, finishReason = 'stop') {
  response.setHeader('content-type', 'application/json');
  response.end(JSON.stringify({ choices: [{ index: 0, message, finish_reason: finishReason }] }));
}

/** Starts a Chat Completions endpoint on loopback. `respond` gets the response and the request. */
export async function startModelServer(respond) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    const recordedRequest = { url, headers, body: await json(request), index: requests.length };
    requests.push(recordedRequest);
    await respond(response, recordedRequest);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    requests,
    endpoint: {
      baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
      apiKey: 'test-key',
      chatModel: 'chat-model',
      transcriptionModel: 'audio-model',
    },
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
