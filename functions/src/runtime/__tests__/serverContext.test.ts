import { GrpcStatus } from 'firebase-admin/firestore';

import { createTestContext } from '../../../../test/support/serverContext';
import { runTransaction } from '../serverContext';

const context = createTestContext();
afterAll(context.dispose);

function createUpdateThatFailsOnce(message) {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  return jest.fn().mockRejectedValueOnce(error).mockResolvedValue('committed');
}

it('retries a transaction that Firestore closed during its reads', async () => {
  const update = createUpdateThatFailsOnce('3 INVALID_ARGUMENT: Transaction is invalid or closed.');
  expect(await runTransaction(context, update)).toBe('committed');
});

it('does not retry any other invalid argument', async () => {
  const update = createUpdateThatFailsOnce('3 INVALID_ARGUMENT: Document name is too long.');
  await expect(runTransaction(context, update)).rejects.toThrow('Document name is too long');
});
