import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import { readSettings } from './settings.ts';

const GOOD = {
  DATABASE_URL: 'postgres://garage@127.0.0.1/garage',
  SESSION_SECRET: randomBytes(32).toString('hex'),
  PUBLIC_URL: 'https://garage.example.com',
  FILES_DIR: tmpdir(),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'garage@example.com',
};

function faultsIn(env) {
  try {
    readSettings(env);
    return [];
  } catch (error) {
    return [...error.message.matchAll(/^ {2}(\w+) must /gm)].map(([, name]) => name);
  }
}

test("one message names every missing setting, the model's too", () => {
  expect(faultsIn(GOOD)).toEqual([]);
  expect(faultsIn({ AI_MODEL: 'a-model' })).toEqual([...Object.keys(GOOD), 'AI_BASE_URL']);
});

test.each([
  ['SESSION_SECRET', 'k3Jx9-too-short'],
  ['SESSION_SECRET', 'a'.repeat(64)],
  ['SESSION_SECRET', '0123456789'.repeat(4)],
  ['SESSION_SECRET', 'change-me-before-going-to-production'],
  ['PUBLIC_URL', 'http://localhost.example.com'],
  ['FILES_DIR', import.meta.filename],
  ['TRUSTED_PROXIES', '127.0.0.1, nginx'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['PORT', '70000'],
  ['STORAGE_QUOTA_MB', '2 GB'],
  ['REQUESTS_PER_MINUTE', '0'],
])('%s cannot be %s', (name, value) => {
  expect(faultsIn({ ...GOOD, [name]: value })).toEqual([name]);
});
