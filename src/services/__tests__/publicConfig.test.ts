import { parsePublicConfig } from '../publicConfig';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
};

test('complete variables give the Firebase options', () => {
  const expectedOptions = { apiKey: 'key', projectId: 'demo-project', appId: 'app' };
  expect(parsePublicConfig(VARIABLES).firebaseOptions).toEqual(expectedOptions);
});

test.each(Object.keys(VARIABLES))('a missing %s is named in the error', (name) => {
  expect(() => parsePublicConfig({ ...VARIABLES, [name]: undefined })).toThrow(name);
});
