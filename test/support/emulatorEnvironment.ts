import { getEmulatorEnvironment, TEST_PROFILE } from '../../dev/backendProfiles';

Object.assign(process.env, getEmulatorEnvironment(TEST_PROFILE));
