import { coalesceCalls } from '../coalesceCalls';

const flushPromises = () => new Promise(setImmediate);

/** Returns a coalesced task whose runs the test finishes by hand. */
function createTestTask() {
  const runFinishers = [];
  const runTask = coalesceCalls(() => new Promise((resolve) => runFinishers.push(resolve)));
  return { runTask, runFinishers };
}

test('calls during a run share one more run, which starts after it', async () => {
  const { runTask, runFinishers } = createTestTask();
  void runTask();
  await flushPromises();
  void runTask();
  void runTask();
  await flushPromises();
  expect(runFinishers).toHaveLength(1);

  runFinishers[0]();
  await flushPromises();
  runFinishers[1]();
  await flushPromises();
  expect(runFinishers).toHaveLength(2);
});

test('a call during a run does not resolve with that run', async () => {
  const { runTask, runFinishers } = createTestTask();
  const onResolved = jest.fn();
  void runTask();
  await flushPromises();
  void runTask().then(onResolved);

  runFinishers[0]();
  await flushPromises();

  expect(onResolved).not.toHaveBeenCalled();
});
