import { createFakeAudioServices } from '../../../test/support/fakeAudioServices';
import { getAudioCoordinator } from '../audioCoordinator';
import { AppScope } from '../scope';
import { startTunerListener } from '../tunerListener';

const lifecycleListeners = new Set();
let services;
let app;

function setForeground(isForeground) {
  for (const listener of lifecycleListeners) listener(isForeground);
}

const startListener = () => startTunerListener(app, { onPitch() {}, onStatusChange() {} });

beforeEach(() => {
  jest.useFakeTimers();
  lifecycleListeners.clear();
  services = createFakeAudioServices();
  const subscribe = (listener) => {
    lifecycleListeners.add(listener);
    return () => lifecycleListeners.delete(listener);
  };
  app = new AppScope({ ...services, appLifecycle: { subscribe } });
  getAudioCoordinator(app);
});

afterEach(() => {
  app.dispose();
  jest.useRealTimers();
});

test('started in the background, it waits for the foreground without retrying', async () => {
  const hasPermission = jest
    .spyOn(services.microphone, 'hasPermission')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1, true)));
  setForeground(false);
  startListener();
  await jest.advanceTimersByTimeAsync(100);
  expect(hasPermission).toHaveBeenCalledTimes(2);

  setForeground(true);
  await jest.advanceTimersByTimeAsync(100);
  expect(services.controls.isMicrophoneOpen()).toBe(true);
});

test('it reopens if the foreground returns before the microphone has closed', async () => {
  startListener();
  await jest.advanceTimersByTimeAsync(100);
  setForeground(false);
  setForeground(true);
  await jest.advanceTimersByTimeAsync(100);
  expect(services.controls.isMicrophoneOpen()).toBe(true);
});
