import { DEMO_PROJECT_ID, TEST_PROFILE } from '../../dev/backendProfiles';

const { bindHost, ports } = TEST_PROFILE;

Object.assign(process.env, {
  GCLOUD_PROJECT: DEMO_PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${bindHost}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${bindHost}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
