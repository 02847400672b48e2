import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import {
  apiConfigSchema,
  readConfig,
  workerConfigSchema,
} from '../src/config.js';

const SETTINGS = {
  DATABASE_URL: 'postgres://padak@db.example.com/padak',
  TRUSTED_PROXY_COUNT: '0',
  SIGN_IN_CODE_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'sign-in@example.com',
  LLM_BASE_URL: 'https://model.example.com/v1',
  LLM_MODEL: 'model',
  LLM_API_KEY: 'key',
};

test('the required settings are enough, and the defaults trust no Google client', () => {
  expect(readConfig(apiConfigSchema, SETTINGS)).toMatchObject({
    PORT: 3000,
    TRUSTED_PROXY_COUNT: 0,
    GOOGLE_CLIENT_IDS: [],
  });
});

test.each(Object.keys(SETTINGS))(
  'an empty %s is reported as required',
  name => {
    expect(() =>
      readConfig(apiConfigSchema, { ...SETTINGS, [name]: '' }),
    ).toThrow(`${name}: is required`);
  },
);

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://padak:password@db.example.com'],
  ['SIGN_IN_CODE_SECRET', 'short-secret'],
  ['SMTP_URL', 'smtp.example.com'],
])('an invalid %s is reported by name, without its value', (name, value) => {
  expect(() =>
    readConfig(apiConfigSchema, { ...SETTINGS, [name]: value }),
  ).toThrow(new RegExp(`${name}: (?!.*${value})`));
});

test('GOOGLE_CLIENT_IDS is a comma-separated list', () => {
  expect(
    readConfig(apiConfigSchema, {
      ...SETTINGS,
      GOOGLE_CLIENT_IDS: 'android, ios',
    }).GOOGLE_CLIENT_IDS,
  ).toEqual(['android', 'ios']);
});

test('.env.example and the deployment page name every setting', () => {
  const names = Object.keys({
    ...apiConfigSchema.shape,
    ...workerConfigSchema.shape,
  }).sort();
  const readText = path => readFileSync(new URL(path, import.meta.url), 'utf8');
  const page = readText('../../docs/deployment.md');

  expect(Object.keys(parseEnv(readText('../.env.example'))).sort()).toEqual(
    names,
  );
  expect(names.filter(name => !page.includes(`\`${name}\``))).toEqual([]);
});
