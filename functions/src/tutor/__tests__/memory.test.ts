import { randomUUID } from 'node:crypto';

import { seedConversations } from '../../../../dev/seed/conversations';
import {
  createScriptedModel,
  createTextReply,
  createToolReply,
} from '../../../../test/support/scriptedModel';
import { createTestContext, getOutcome } from '../../../../test/support/serverContext';
import { createTutorHarness } from '../../../../test/support/serverTutor';

const context = createTestContext();
afterAll(() => context.dispose());

async function createFullMemoryHarness() {
  const tutor = await createTutorHarness(context);
  const memoryItems = Array.from({ length: 50 }, (_, index) => `Fact ${index}`);
  await seedConversations(context, tutor.uid, { memoryItems });
  return tutor;
}

it('saves a stated fact, and "Clear all" empties the memory', async () => {
  const tutor = await createTutorHarness(context);

  const { savedMemoryItems, assistantMessage } = await tutor.sendText('I have small hands');
  expect(savedMemoryItems).toMatchObject([{ text: 'Has small hands', source: 'tutor' }]);
  expect(assistantMessage.memoryItemIds).toEqual([savedMemoryItems[0].id]);
  expect(await tutor.listFacts()).toEqual(['Has small hands']);

  await tutor.call('clearMemory');
  expect(await tutor.listFacts()).toEqual([]);
});

it('keeps one item for a fact that the user typed twice and then said', async () => {
  const tutor = await createTutorHarness(context);
  const item = await tutor.call('addMemoryItem', { text: ' I have  small hands. ' });

  expect(await tutor.call('addMemoryItem', { text: 'i have small hands' })).toEqual(item);
  expect((await tutor.sendText('I have small hands')).savedMemoryItems).toEqual([]);
  expect(await tutor.listFacts()).toEqual(['I have small hands.']);
});

it('answers at 50 items, evicts none, and reports that the memory is full', async () => {
  const tutor = await createFullMemoryHarness();
  expect(await tutor.sendText('I have small hands')).toMatchObject({
    isMemoryFull: true,
    savedMemoryItems: [],
  });
  expect(await tutor.listFacts()).toHaveLength(50);
});

it("refuses the user's 51st item", async () => {
  const tutor = await createFullMemoryHarness();
  expect(await getOutcome(tutor.call('addMemoryItem', { text: 'One more' }))).toBe('memory_full');
});

it('saves nothing from a turn that began before "Clear all"', async () => {
  const tutor = await createTutorHarness(context);
  tutor.services.languageModel = createScriptedModel(
    createToolReply(['remember_fact', { fact: 'Has small hands', quote: 'small hands' }]),
    async () => {
      await tutor.call('clearMemory');
      return createTextReply('Good to know.');
    },
  );

  expect((await tutor.sendText('I have small hands')).outcome).toBe('answered');
  expect(await tutor.listFacts()).toEqual([]);
});

it('does not let the model restore a cleared fact from the history', async () => {
  const tutor = await createTutorHarness(context);
  await tutor.sendText('I have small hands');
  await tutor.call('clearMemory');
  tutor.services.languageModel = createScriptedModel(
    createToolReply(
      ['remember_fact', { fact: 'Has small hands', quote: 'I have small hands' }],
      ['show_chord', { root: 'C' }],
    ),
    createTextReply('Strum it slowly.'),
  );

  await tutor.sendText('Show me C');

  expect(await tutor.listFacts()).toEqual([]);
});

it('leaves a cleared item out of the answer to a retry', async () => {
  const tutor = await createTutorHarness(context);
  const messageId = randomUUID();
  await tutor.sendText('I have small hands', { messageId });
  await tutor.call('clearMemory');

  expect((await tutor.sendText('I have small hands', { messageId })).savedMemoryItems).toEqual([]);
});
