import { MAX_MEMORY_ITEM_COUNT, MAX_MESSAGE_LENGTH } from '@fretside/core';

import { interceptNextTurn } from '../interceptNextTurn';
import type { Scene, SceneContext } from '../scene';

const SUBSCRIBER = { plan: 'active', credits: 10 } as const;

async function askQuestion({ page, press }: SceneContext, text: string): Promise<void> {
  await page.getByLabel('Your question').fill(text);
  await press('Send');
}

async function waitForBalance({ page }: SceneContext, creditCount: number): Promise<void> {
  await page.getByLabel(`${creditCount} credits. Top up`).waitFor();
  await page.evaluate(() => fretsideDev.audio.finishSpeech());
}

export const scenes: Scene[] = [
  {
    name: 'tutor-visitor',
    run: ({ capture }) => capture('tutor-visitor', { isMainScreen: true }),
  },
  {
    name: 'tutor-chat',
    account: SUBSCRIBER,
    async run(context) {
      const { page, press, waitForText, capture } = context;
      await waitForText('What are you working on?');
      await capture('tutor-chat-empty', { isMainScreen: true });

      await askQuestion(context, 'Where else can I play C?');
      await waitForBalance(context, 9);
      await capture('tutor-chat-answer', { isMainScreen: true });

      await askQuestion(context, 'I have small hands. How do I play B minor?');
      await waitForBalance(context, 8);
      await capture('tutor-chat-remembered', { isMainScreen: true });

      await press('Report answer');
      await capture('tutor-chat-report');
      await press('Close');

      const request = interceptNextTurn(page);
      await askQuestion(context, 'What can I solo with over a blues in A?');
      await waitForText('Thinking…');
      await capture('tutor-chat-sending');
      await (await request).abort();
      await waitForText('Retry');
      await capture('tutor-chat-failed', { isMainScreen: true });

      // This answer arrives while another tab is on screen.
      const retryRequest = interceptNextTurn(page);
      await press('Retry');
      await press('Tools');
      await (await retryRequest).continue();
      await page.getByLabel('7 credits. Top up').waitFor({ state: 'attached' });
      await press('Tutor');
      await capture('tutor-chat-scale');

      await page.evaluate(() => fretsideDev.connectivity.setOnline(false));
      await capture('tutor-chat-offline');
      await page.evaluate(() => fretsideDev.connectivity.setOnline(true));

      const longText = 'My barre chords keep buzzing. '.repeat(MAX_MESSAGE_LENGTH / 28);
      await page.getByLabel('Your question').fill(longText);
      await capture('tutor-chat-too-long', { isMainScreen: true });
    },
  },
  {
    name: 'tutor-blocked',
    account: { plan: 'active', credits: 0, conversations: 'sample' },
    async run(context) {
      const { page, press, waitForText, capture } = context;
      await askQuestion(context, 'How do I play G?');
      await waitForText(/\$\d/);
      await capture('tutor-blocked-credits');
      await press('Close');

      await page.route(/\/documents/, (route) => route.fulfill({ status: 503, json: {} }));
      await page.evaluate(() => fretsideDev.connectivity.setOnline(false));
      await press('Past conversations');
      await capture('tutor-blocked-list');
      await press('How does CAGED work for D?');
      await waitForText('Not saved on this phone');
      await capture('tutor-blocked-no-copy');

      await page.evaluate(() => {
        const keys = Object.keys(localStorage).filter((key) => key.includes(':account:'));
        for (const key of keys) localStorage.removeItem(key);
      });
      await page.reload();
      await waitForText('Couldn’t load your account');
      await capture('tutor-blocked-account');
    },
  },
  {
    name: 'tutor-history',
    account: { ...SUBSCRIBER, conversations: 'sample' },
    isLeftHanded: true,
    async run({ page, press, waitForText, capture }) {
      const title = 'How do I get from G to C without stopping?';
      await press('Past conversations');
      await waitForText(title);
      await capture('tutor-history-list', { isMainScreen: true });

      await page.getByRole('button', { name: title }).click({ delay: 700 });
      await capture('tutor-history-swiped');
      await press('Rename');
      await capture('tutor-history-rename');
      await press('Close');
      await page.getByRole('button', { name: title }).click({ delay: 700 });
      await press('Delete');
      await capture('tutor-history-delete');
      await press('Cancel');

      await press(title);
      await waitForText('Talk me through it');
      await capture('tutor-history-left-handed');
    },
  },
  {
    name: 'tutor-long',
    account: {
      plan: 'grace',
      credits: 2,
      conversations: { conversationCount: 1, messageCount: 60 },
    },
    async run({ page, press, waitForText, capture }) {
      await press('Past conversations');
      await press('Question 1 of conversation 1');
      await waitForText(/^Answer 30/);
      await capture('tutor-long-grace', { isMainScreen: true });

      const earlierQuestion = page.getByText('Question 18 of conversation 1');
      await page.mouse.move(8, 400);
      while (!(await earlierQuestion.isVisible())) {
        await page.mouse.wheel(0, -400);
        await page.waitForTimeout(200);
      }
      await capture('tutor-long-earlier-page');
    },
  },
  {
    name: 'tutor-locked',
    account: { plan: 'expired', credits: 0, conversations: 'sample' },
    async run({ press, waitForText, capture }) {
      await waitForText('See plans');
      await capture('tutor-locked-expired', { isMainScreen: true });
      await press('Past conversations');
      await press('What can I solo with over a blues in A?');
      await waitForText('Pick a plan to keep asking.');
      await capture('tutor-locked-reading', { isMainScreen: true });
    },
  },
  {
    name: 'tutor-memory',
    account: {
      ...SUBSCRIBER,
      conversations: {
        memoryItems: ['Has played for about a year, self-taught', 'Is working on barre chords'],
      },
    },
    async run({ page, press, waitForText, capture }) {
      await press('Past conversations');
      await waitForText('No conversations yet');
      await capture('tutor-memory-no-conversations');
      await press('Back');

      await press('Settings');
      await press('What the tutor knows');
      await press('Add a fact');
      await page
        .getByLabel('What should the tutor know?')
        .fill(
          'I play fingerstyle on a nylon-string, mostly late at night, so I have to keep it quiet',
        );
      await capture('tutor-memory-add');
      await press('Save');
      await waitForText(/Added by you/);
      await capture('tutor-memory-list', { isMainScreen: true });

      await press('Clear all');
      await capture('tutor-memory-clear');
      await press('Clear all');
      await waitForText('Nothing yet');
      await capture('tutor-memory-empty');
    },
  },
  {
    name: 'tutor-full-memory',
    account: {
      ...SUBSCRIBER,
      conversations: {
        memoryItems: Array.from(
          { length: MAX_MEMORY_ITEM_COUNT },
          (_, index) => `Has finished lesson ${index + 1} of the method book`,
        ),
      },
    },
    async run(context) {
      await askQuestion(context, 'I have small hands');
      await waitForBalance(context, 9);
      await context.capture('tutor-full-memory-answer');
      await context.press('Review');
      await context.waitForText('50 of 50 facts');
      await context.capture('tutor-full-memory-list');
    },
  },
];
