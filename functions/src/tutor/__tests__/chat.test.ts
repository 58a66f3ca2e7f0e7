import { randomUUID } from 'node:crypto';

import { chatResponseSchema, getVoicing } from '@fretside/core';

import { standInModel } from '../../../../dev/functions/tutor/standInModel';
import { seedConversations } from '../../../../dev/seed/conversations';
import {
  createScriptedModel,
  createTextReply,
  createToolReply,
} from '../../../../test/support/scriptedModel';
import { listLedgerEntries } from '../../../../test/support/serverAccounts';
import {
  callFunction,
  createTestContext,
  getOutcome,
} from '../../../../test/support/serverContext';
import {
  createTutorHarness,
  createWavFile,
  toAudioRef,
} from '../../../../test/support/serverTutor';
import { paths } from '../../runtime/paths';

const context = createTestContext();
afterAll(() => context.dispose());

const SHOW_C = createToolReply(['show_chord', { root: 'C' }]);
const ANSWER = createTextReply('Strum it slowly.');

function getConversationReference({ uid, conversationId }) {
  return context.firestore.doc(paths.conversation(uid, conversationId));
}

describe('a typed turn', () => {
  it('answers "Where else can I play C?" with two curated cards, two requests and one credit', async () => {
    const createReply = jest.fn(standInModel.createReply);
    const tutor = await createTutorHarness(context, { languageModel: { createReply } });

    const response = chatResponseSchema.parse(await tutor.sendText('Where else can I play C?'));

    const voicings = response.assistantMessage.diagrams.map(({ params }) =>
      getVoicing(params.voicingId),
    );
    expect(voicings.map(({ name }) => name)).toEqual(['C', 'C']);
    expect(response.conversation).toMatchObject({
      title: 'Where else can I play C?',
      deletedAt: null,
    });
    expect(response.balance.monthly).toBe(9);
    expect(createReply).toHaveBeenCalledTimes(2);
    expect(await tutor.listMessages()).toHaveLength(2);
  });

  it('appends to a renamed conversation and keeps its title', async () => {
    const tutor = await createTutorHarness(context);
    await tutor.sendText('Show me A');
    await getConversationReference(tutor).update({ title: 'Mine' });

    const { conversation, userMessage, assistantMessage } = await tutor.sendText('Now in minor');

    expect(conversation.title).toBe('Mine');
    expect([userMessage.sequenceNumber, assistantMessage.sequenceNumber]).toEqual([2, 3]);
    expect(getVoicing(assistantMessage.diagrams[0].params.voicingId).name).toBe('Am');
  });

  it('sends the model exactly the last 20 messages and the current memory items', async () => {
    const languageModel = createScriptedModel(SHOW_C, ANSWER);
    const tutor = await createTutorHarness(context, { languageModel });
    const seed = { conversationCount: 1, messageCount: 30, memoryItems: ['Cleared fact'] };
    const [conversationId] = await seedConversations(context, tutor.uid, seed);
    await tutor.call('clearMemory');
    const deletedItem = await tutor.call('addMemoryItem', { text: 'Deleted fact' });
    await tutor.call('addMemoryItem', { text: 'Current fact' });
    await context.firestore.collection(paths.memoryItems(tutor.uid)).doc(deletedItem.id).delete();

    await tutor.sendText('Show me C', { conversationId });

    const [systemMessage, ...messages] = languageModel.requests[0].messages;
    const payload = JSON.parse(messages.pop().content);
    const expectedLabels = Array.from({ length: 10 }, (_, index) => [
      `Question ${index + 6}`,
      `Answer ${index + 6}`,
    ]).flat();
    expect(messages.map(({ content }) => /^\w+ \d+/.exec(content)[0])).toEqual(expectedLabels);
    expect(payload).toEqual({
      rememberedFacts: ['Current fact'],
      input: 'typed',
      message: 'Show me C',
    });
    expect(systemMessage.content).not.toContain('Current fact');
    expect(JSON.stringify(languageModel.requests)).not.toMatch(/Cleared fact|Deleted fact/);
  });

  it.each([
    ['invalid_request', { text: ' ' }, {}],
    ['invalid_request', { text: 'a'.repeat(2001) }, {}],
    ['invalid_request', { text: 'Hi', conversationId: '../other' }, {}],
    ['plan_required', { text: 'Hi' }, { plan: 'expired' }],
    ['insufficient_credits', { text: 'Hi' }, { credits: 0 }],
  ])('is refused with %s before any write or model request (%#)', async (code, fields, user) => {
    const languageModel = createScriptedModel(ANSWER);
    const tutor = await createTutorHarness(context, { languageModel }, user);

    expect(await getOutcome(tutor.sendTurn(fields))).toBe(code);

    expect(languageModel.requests).toEqual([]);
    expect(await tutor.listDocuments(paths.turns(tutor.uid))).toEqual([]);
  });

  it('requires a login', async () => {
    const { functions } = await createTutorHarness(context);
    const request = { conversationId: randomUUID(), messageId: randomUUID(), text: 'Hi' };
    expect(await getOutcome(callFunction(functions.chat, request))).toBe('unauthenticated');
  });

  it('is refunded if its conversation is deleted while the model runs', async () => {
    const tutor = await createTutorHarness(context);
    await tutor.sendText('Show me C');
    tutor.services.languageModel = createScriptedModel(SHOW_C, async () => {
      await getConversationReference(tutor).update({ deletedAt: new Date() });
      return ANSWER;
    });

    expect(await getOutcome(tutor.sendText('Again'))).toBe('conversation_not_found');

    expect(await tutor.getCredits()).toBe(9);
    expect(await tutor.listMessages()).toHaveLength(2);
  });
});

describe('a retry', () => {
  it('gets the stored answer, with no second charge, message or model request', async () => {
    const createReply = jest.fn(standInModel.createReply);
    const tutor = await createTutorHarness(
      context,
      { languageModel: { createReply } },
      { credits: 1 },
    );
    const messageId = randomUUID();
    const lostResponse = await tutor.sendText('I have small hands, show me F', { messageId });

    expect(await tutor.sendText('I have small hands, show me F', { messageId })).toEqual(
      lostResponse,
    );

    expect(lostResponse.savedMemoryItems).toHaveLength(1);
    expect(createReply).toHaveBeenCalledTimes(2);
    expect(await tutor.listMessages()).toHaveLength(2);
  });

  it('is told that the first attempt is still running', async () => {
    const tutor = await createTutorHarness(context);
    const messageId = randomUUID();
    let retryOutcome;
    tutor.services.languageModel = createScriptedModel(SHOW_C, async () => {
      retryOutcome = await getOutcome(tutor.sendText('Show me C', { messageId }));
      return ANSWER;
    });

    await tutor.sendText('Show me C', { messageId });

    expect(retryOutcome).toBe('turn_in_progress');
    expect(await tutor.getCredits()).toBe(9);
  });

  it('is charged once after a failed attempt', async () => {
    const tutor = await createTutorHarness(context, { languageModel: createScriptedModel(ANSWER) });
    const messageId = randomUUID();
    expect(await getOutcome(tutor.sendText('Show me C', { messageId }))).toBe('tutor_unavailable');
    tutor.services.languageModel = standInModel;

    const { userMessage, balance } = await tutor.sendText('Show me C', { messageId });

    expect(userMessage).toMatchObject({ id: messageId, sequenceNumber: 0 });
    expect(balance.monthly).toBe(9);
    const reasons = (await listLedgerEntries(context, tutor.uid)).map(({ reason }) => reason);
    expect(reasons).toContain('refund');
  });
});

describe('a spoken turn', () => {
  it('stores the transcript, returns speech text and costs three credits', async () => {
    const tutor = await createTutorHarness(context);

    const { userMessage, assistantMessage, balance } = await tutor.sendSpeech('Show me F♯m7.');

    expect(userMessage).toMatchObject({ text: 'Show me F♯m7.', inputMode: 'voice' });
    expect(assistantMessage.speechText).toContain('F sharp minor seven');
    expect(assistantMessage.diagrams).toHaveLength(1);
    expect(balance.monthly).toBe(7);
  });

  it.each([
    ['is not a WAV file', 'audio_invalid', Buffer.from('not audio')],
    ['is longer than 60 s', 'audio_invalid', createWavFile(60.5)],
    ['is far longer than 60 s', 'invalid_request', createWavFile(62)],
  ])('is refused before any model request if it %s', async (_, code, wavFile) => {
    const tutor = await createTutorHarness(context);
    expect(await getOutcome(tutor.sendTurn({ audioRef: toAudioRef(wavFile) }))).toBe(code);
    expect(tutor.transcribeRecording).not.toHaveBeenCalled();
    await tutor.expectNothingChargedOrStored();
  });

  it('is not transcribed if it is shorter than half a second', async () => {
    const tutor = await createTutorHarness(context);
    const response = await tutor.sendTurn({ audioRef: toAudioRef(createWavFile(0.25)) });
    expect(response).toEqual({ outcome: 'no_speech' });
    expect(tutor.transcribeRecording).not.toHaveBeenCalled();
  });

  it.each([
    ['', { outcome: 'no_speech' }],
    ['[guitar music]', { outcome: 'no_speech' }],
    ['Play it slower.', { outcome: 'command', command: 'play_slower' }],
  ])('costs nothing and asks no tutor for the transcript "%s"', async (transcript, expected) => {
    const languageModel = createScriptedModel(ANSWER);
    const tutor = await createTutorHarness(context, { languageModel });

    expect(await tutor.sendSpeech(transcript, { isHandsFree: true })).toEqual(expected);

    expect(languageModel.requests).toEqual([]);
    await tutor.expectNothingChargedOrStored();
  });

  it('charges three hands-free questions and not the remark between them', async () => {
    const tutor = await createTutorHarness(context);
    const outcomes = [];
    for (const transcript of ['Show me G.', 'Dinner is ready.', 'Where else?', 'Show triads.']) {
      outcomes.push((await tutor.sendSpeech(transcript, { isHandsFree: true })).outcome);
    }

    expect(outcomes).toEqual(['answered', 'not_a_question', 'answered', 'answered']);
    expect(await tutor.getCredits()).toBe(1);
    expect(JSON.stringify(await tutor.listMessages())).not.toContain('Dinner');
  });
});

describe('reportMessage', () => {
  it('stores one report per answer, with a copy of its text', async () => {
    const tutor = await createTutorHarness(context);
    const { assistantMessage } = await tutor.sendText('Show me C');
    const request = { conversationId: tutor.conversationId, messageId: assistantMessage.id };

    await tutor.call('reportMessage', { ...request, reason: 'unhelpful' });
    await tutor.call('reportMessage', { ...request, reason: 'incorrect' });

    expect(await tutor.listDocuments(paths.reports(tutor.uid))).toMatchObject([
      { reason: 'incorrect', text: assistantMessage.text },
    ]);
  });

  it("does not find another user's answer", async () => {
    const [owner, otherUser] = [
      await createTutorHarness(context),
      await createTutorHarness(context),
    ];
    const { assistantMessage } = await owner.sendText('Show me C');
    const request = {
      conversationId: owner.conversationId,
      messageId: assistantMessage.id,
      reason: 'unsafe',
    };
    expect(await getOutcome(otherUser.call('reportMessage', request))).toBe('message_not_found');
  });
});
