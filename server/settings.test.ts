import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('by default the server is on loopback, embedded and in USD', () => {
  expect(readSettings({ HOST: '' })).toMatchObject({
    host: '127.0.0.1',
    databaseUrl: undefined,
    institution: { currency: 'USD', contact_cap: 7 },
  });
});

test.each([
  [{ PORT: '80a' }, 'PORT must be a whole number'],
  [{ TIME_ZONE: 'Mars/Olympus' }, 'TIME_ZONE must be a zone name'],
  [{ CURRENCY: 'dollars' }, 'CURRENCY must be a three-letter code'],
  [{ CONTACT_HOURS: '19:00-08:00' }, 'CONTACT_HOURS must be a range within one day'],
  [{ DATABASE_URL: 'postgres://localhost/book', CURRENCY: 'KES' }, 'both TIME_ZONE and CURRENCY must be set'],
])('%o is refused', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
