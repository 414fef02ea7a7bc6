import { expect, test } from 'vitest';
import { parseConfig } from '../src/config.js';

const environment = {
  DATABASE_URL: 'postgres://user:secret@127.0.0.1/hereabouts',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'travel@council.example',
};

test('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL is not set.*\nSMTP_URL is not set.*\nMAIL_FROM is not set/);
});

test('trusts no proxy by default', () => {
  expect(parseConfig(environment).trustedProxyCount).toBe(0);
});

test('refuses an empty PORT instead of reading it as 0', () => {
  expect(() => parseConfig({ ...environment, PORT: '' })).toThrow('PORT must be a non-negative integer');
});

test('does not repeat an invalid URL, which may hold a password', () => {
  expect(() => parseConfig({ ...environment, DATABASE_URL: 'mysql://user:secret@127.0.0.1/db' })).toThrow(
    /^DATABASE_URL is not valid(?!.*secret)/,
  );
});
