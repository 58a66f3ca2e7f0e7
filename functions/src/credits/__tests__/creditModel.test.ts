import { createTestContext } from '../../../../test/support/serverContext';
import { assertCreditModel } from '../../../../test/support/serverCreditModel';

const context = createTestContext();
afterAll(context.dispose);

it('matches the model through random grants, turns, failures, lapses, top-ups and replays', async () => {
  await assertCreditModel(context, { numRuns: 4, seed: 1 });
});
