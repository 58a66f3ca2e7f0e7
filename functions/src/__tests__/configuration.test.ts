import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { configurationSchema, parseConfiguration } from '../configuration';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const ENVIRONMENT = {
  MAIL_FROM: 'Fretside <hello@example.com>',
  MODEL_BASE_URL: 'http://127.0.0.1/v1',
  MODEL_CHAT: 'chat',
  MODEL_TRANSCRIPTION: 'audio',
  APPLICATION_ID: 'app.fretside',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'key',
  SMTP_URL: 'smtps://user:password@127.0.0.1:465',
  LOGIN_HASH_KEY: 'k'.repeat(32),
  MODEL_API_KEY: 'api-key',
  APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

it.each(Object.keys(ENVIRONMENT))('names %s when it is missing or empty', (name) => {
  for (const value of [undefined, '']) {
    expect(() => parseConfiguration({ ...ENVIRONMENT, [name]: value })).toThrow(
      `${name} is not set`,
    );
  }
});

it.each(['SMTP_URL', 'LOGIN_HASH_KEY', 'APP_STORE_PRIVATE_KEY'])(
  'names a malformed %s without quoting it',
  (name) => {
    const parseMalformed = () => parseConfiguration({ ...ENVIRONMENT, [name]: 'hunter2' });
    expect(parseMalformed).toThrow(`${name} is invalid`);
    expect(parseMalformed).not.toThrow('hunter2');
  },
);

it.each([
  [undefined, []],
  [' Review@Example.com, b@example.com,', ['review@example.com', 'b@example.com']],
])('reads the review accounts from %j', (list, expectedEmails) => {
  const configuration = parseConfiguration({ ...ENVIRONMENT, REVIEW_ACCOUNT_EMAILS: list });
  expect(configuration.REVIEW_ACCOUNT_EMAILS).toEqual(expectedEmails);
});

it('has every variable in functions/.env.example', () => {
  const example = readFileSync('functions/.env.example', 'utf8');
  const names = Object.keys(configurationSchema.shape);
  expect(names.filter((name) => !example.includes(name))).toEqual([]);
});
