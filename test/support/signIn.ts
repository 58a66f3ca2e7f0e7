import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { readLoginCode } from '../../dev/testBackendClient';
import { enterText, pressControl } from './interactions';

export function createEmail() {
  return `player.${randomUUID()}@example.com`;
}

/** Opens the sign-in screen from Settings, fills it in and presses "Send code". */
export async function submitEmail(email, inviteCode = '') {
  await pressControl('Settings');
  await pressControl('Sign in');
  await enterText('Email', email);
  await enterText('Invite code (optional)', inviteCode);
  await pressControl('Send code');
}

export async function enterEmailedCode(email) {
  await screen.findByText('Check your email');
  await enterText('Sign-in code', await readLoginCode(email));
}
