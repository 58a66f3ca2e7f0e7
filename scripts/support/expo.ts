import { resolveProjectPath } from './paths';

/** Spawned directly: stopping `npx expo` would leave Metro running. */
export const EXPO_COMMAND = resolveProjectPath('node_modules/.bin/expo');

/** The project uses no Expo account or hosted service. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
