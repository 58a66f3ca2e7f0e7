import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createApp } from '@/App';
import { nativeAppLifecycle } from '@/services/appLifecycle';

import { DEV_PROFILE, TEST_PROFILE } from './backendProfiles';
import { createBrowserServices } from './browserServices';
import { createPhoneServices } from './phoneServices';

function createPlatformServices() {
  if (Platform.OS !== 'web') return createPhoneServices(DEV_PROFILE);

  const isCapturing = new URLSearchParams(location.search).get('backend') === TEST_PROFILE.name;
  const { services, controls } = createBrowserServices(isCapturing ? TEST_PROFILE : DEV_PROFILE);
  globalThis.fretsideDev = controls;
  return services;
}

const { App } = createApp({
  ...createPlatformServices(),
  appLifecycle: nativeAppLifecycle,
  createUuid: randomUUID,
  legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
});

registerRootComponent(App);
