import {
  createTextReply,
  createToolReply,
  sendCompletion,
  startModelServer,
} from '../../../../test/support/scriptedModel';
import { createTestContext, getOutcome } from '../../../../test/support/serverContext';
import { createTutorHarness, createWavFile } from '../../../../test/support/serverTutor';
import { createChatCompletionsModels } from '../model/chatCompletions';

const context = createTestContext();
let server;
afterEach(() => server.close());
afterAll(() => context.dispose());

const SHOW_C = createToolReply(['show_chord', { root: 'C' }]);

async function createHttpHarness(respond, serviceOverrides = {}) {
  server = await startModelServer(respond);
  return createTutorHarness(context, {
    ...createChatCompletionsModels(server.endpoint),
    ...serviceOverrides,
  });
}

/** Answers with `replies` in order, and then repeats the last. */
function createResponder(...replies) {
  return (response, { index }) => {
    const { text, toolCalls } = replies[index] ?? replies.at(-1);
    sendCompletion(response, { role: 'assistant', content: text || null, tool_calls: toolCalls });
  };
}

describe('the chat adapter', () => {
  it('sends the configured key and model, and only portable fields', async () => {
    const tutor = await createHttpHarness(createResponder(SHOW_C, createTextReply('Strum it.')));

    await tutor.sendText('Show me C');

    const [{ url, headers, body }] = server.requests;
    expect(url).toBe('/v1/chat/completions');
    expect(headers.authorization).toBe('Bearer test-key');
    expect(Object.keys(body).sort()).toEqual(['messages', 'model', 'tool_choice', 'tools']);
    expect(body).toMatchObject({ model: 'chat-model', tool_choice: 'required' });
  });

  it('echoes signed tool calls without empty content, although finish_reason is "stop"', async () => {
    const { toolCalls } = createToolReply(['show_chord', { root: 'C' }], ['no_such_tool', {}]);
    toolCalls[0].extra_content = { google: { thought_signature: 'signature' } };
    const tutor = await createHttpHarness(
      createResponder({ toolCalls }, createTextReply('Strum it.')),
    );

    await tutor.sendText('Show me C');

    const [assistantMessage, ...results] = server.requests[1].body.messages.slice(2);
    expect(assistantMessage).toEqual({ role: 'assistant', tool_calls: toolCalls });
    expect(results.map((result) => result.tool_call_id)).toEqual(['call_0', 'call_1']);
  });

  it('stores and returns none of the frets that a model invents', async () => {
    const reply = 'C is bright. Play **x32010**.\n```\ne|--0--|\n```\nPut your pinky on fret nine.';
    const tutor = await createHttpHarness(createResponder(SHOW_C, createTextReply(reply)));

    const { assistantMessage, conversation } = await tutor.sendText('Show me C');

    const storedAnswer = (await tutor.listMessages()).find(({ role }) => role === 'assistant');
    const expectedTexts = { text: 'C is bright.', speechText: 'C is bright.' };
    expect(assistantMessage).toMatchObject(expectedTexts);
    expect(storedAnswer).toMatchObject(expectedTexts);
    expect(conversation.snippet).toBe('C is bright.');
  });
});

describe('the transcription adapter', () => {
  it('sends the WAV file to the transcription model, primed and without tools', async () => {
    const transcript = createTextReply('Show me C.');
    const tutor = await createHttpHarness(
      createResponder(transcript, SHOW_C, createTextReply('Strum it.')),
    );

    const { userMessage } = await tutor.sendSpeech();

    const { body } = server.requests[0];
    expect(userMessage.text).toBe('Show me C.');
    expect(Object.keys(body).sort()).toEqual(['messages', 'model']);
    expect(body.model).toBe('audio-model');
    expect(body.messages[0].content).toContain('Mixolydian');
    expect(body.messages[1].content).toContainEqual({
      type: 'input_audio',
      input_audio: { format: 'wav', data: createWavFile().toString('base64') },
    });
  });

  it('reports a recording without words, which costs nothing', async () => {
    const tutor = await createHttpHarness(createResponder(createTextReply('NO_SPEECH.')));
    expect(await tutor.sendSpeech()).toEqual({ outcome: 'no_speech' });
    await tutor.expectNothingChargedOrStored();
  });

  it('nets zero credits when it fails', async () => {
    const tutor = await createHttpHarness((response) => response.writeHead(500).end());
    expect(await getOutcome(tutor.sendSpeech())).toBe('tutor_unavailable');
    await tutor.expectNothingChargedOrStored();
  });
});

describe('a turn nets zero credits and stores nothing', () => {
  const jsonHeaders = { 'content-type': 'application/json' };

  it.each([
    ['only invents frets', 3, createResponder(SHOW_C, createTextReply('Play x-3-5-5-5-3.'))],
    ['calls unknown tools', 3, createResponder(createToolReply(['draw_frets', { frets: [3] }]))],
    [
      'keeps sending invalid arguments',
      3,
      createResponder(createToolReply(['show_chord', '{"root'])),
    ],
    ['loops on tools', 3, createResponder(SHOW_C)],
    ['answers nothing', 3, createResponder(createTextReply(''))],
    ['gives neither a card nor a reason', 3, createResponder(createTextReply('Just strum.'))],
    ['returns 429', 1, (response) => response.writeHead(429, { 'retry-after': '3600' }).end()],
    ['returns 500', 1, (response) => response.writeHead(500).end('private detail')],
    ['returns invalid JSON', 1, (response) => response.writeHead(200, jsonHeaders).end('{"cho')],
    [
      'returns no choices',
      1,
      (response) => response.writeHead(200, jsonHeaders).end('{"choices":[]}'),
    ],
    ['drops the connection', 1, (response) => response.destroy()],
  ])('when the model %s', async (_, expectedRequestCount, respond) => {
    const tutor = await createHttpHarness(respond);

    expect(await getOutcome(tutor.sendText('Show me C'))).toBe('tutor_unavailable');

    expect(server.requests).toHaveLength(expectedRequestCount);
    expect(JSON.stringify(context.logEntries)).not.toContain('private detail');
    await tutor.expectNothingChargedOrStored();
  });

  it.each([
    ['before the headers', () => {}],
    ['inside the body', (response) => response.writeHead(200, jsonHeaders).write('{"choices"')],
  ])('when the model hangs %s', async (_, respond) => {
    const tutor = await createHttpHarness(respond, { modelDeadlineMs: 700 });
    expect(await getOutcome(tutor.sendText('Show me C'))).toBe('tutor_unavailable');
    await tutor.expectNothingChargedOrStored();
  });
});
