import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore/lite';

import { createApp } from '@/App';
import { createFirebaseBackend } from '@/services/backend/firebaseBackend';
import { createPersistentAuth } from '@/services/backend/persistentAuth';
import { expoDisplay } from '@/services/display';
import { createAccountStore } from '@/stores/accountStore';
import { createSessionStore } from '@/stores/sessionStore';

import { TEST_PROFILE } from '../../dev/backendProfiles';
import { createEmulatorClients } from '../../dev/emulatorClients';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeConnectivity } from '../../dev/fakeConnectivity';
import { createTestAccount } from '../../dev/testBackendClient';
import { createFakeAudioServices } from './fakeAudioServices';

// Firestore logs each request that a test makes fail.
setLogLevel('silent');

const nodeFetch = globalThis.fetch;
let closeRunningApp = null;

async function closeApp() {
  await closeRunningApp?.();
  closeRunningApp = null;
}

afterEach(async () => {
  await closeApp();
  await AsyncStorage.clear();
  globalThis.fetch = nodeFetch;
});

function createFakeDisplay() {
  const display = {
    orientation: 'portrait',
    keepAwakeTags: new Set(),
    lockOrientation: (orientation) => (display.orientation = orientation),
    setKeepAwake: (tag, isAwake) => display.keepAwakeTags[isAwake ? 'add' : 'delete'](tag),
    // React Native's own mock of BackHandler stands in for the device.
    interceptBackButton: expoDisplay.interceptBackButton,
  };
  return display;
}

function createFakeAppLifecycle() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (isForeground) => [...listeners].forEach((listener) => listener(isForeground)),
  };
}

/** Routes the app's requests through a record, an offline switch and a replaceable handler. */
function interceptNetwork(connectivity) {
  const network = { requestUrls: [], sendRequest: nodeFetch };
  globalThis.fetch = async (url, options) => {
    const requestUrl = new URL(new Request(url).url);
    network.requestUrls.push(requestUrl.href);
    if (connectivity.isOnline) return network.sendRequest(url, options);
    // A rejection would leave Auth's 30 s timer running. An empty body gives it the same error.
    if (Number(requestUrl.port) === TEST_PROFILE.ports.auth) return new Response('');
    throw new TypeError('Network request failed');
  };
  return network;
}

/** A slow first read would otherwise race with the test, and could show a turn's reserved credit. */
async function waitForAccountLoad(scope) {
  const { account } = scope.getInstance(createSessionStore).getState();
  await act(async () => account?.getInstance(createAccountStore).getState().initialLoad);
}

/**
 * Starts the whole app against the test backend, with fake devices. `account` holds options for
 * `createTestAccount`, which is then signed in. A second call in one test is a restart: it closes
 * the running app and keeps AsyncStorage.
 */
export async function renderApp({ account, isOnline = true, billing = createFakeBilling() } = {}) {
  await closeApp();
  // Real responses and timers update the app between the steps of a test, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const testAccount = account && (await createTestAccount(account));
  const connectivity = createFakeConnectivity();
  connectivity.setOnline(isOnline);
  const network = interceptNetwork(connectivity);
  const clients = createEmulatorClients('127.0.0.1', TEST_PROFILE, createPersistentAuth);
  closeRunningApp = () => deleteApp(clients.auth.app);
  const backend = createFirebaseBackend(clients);
  if (testAccount) await backend.signInWithToken(testAccount.customToken);

  const audio = createFakeAudioServices();
  const appLifecycle = createFakeAppLifecycle();
  const display = createFakeDisplay();
  const { App, scope } = createApp({
    microphone: audio.microphone,
    soundOutput: audio.soundOutput,
    speechOutput: audio.speechOutput,
    appLifecycle,
    backend,
    billing: billing.service,
    connectivity,
    display,
    createUuid: randomUUID,
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
  });

  const { unmount } = render(<App />);
  closeRunningApp = async () => {
    unmount();
    scope.dispose();
    await deleteApp(clients.auth.app);
  };
  await screen.findByLabelText('Progressions');
  await waitForAccountLoad(scope);

  return {
    account: testAccount,
    audio,
    backend,
    billing,
    clients,
    display,
    network,
    scope,
    setOnline: (value) => act(async () => connectivity.setOnline(value)),
    setForeground: (value) => act(async () => appLifecycle.emit(value)),
  };
}
