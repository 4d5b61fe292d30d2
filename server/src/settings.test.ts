import { expect, test } from 'vitest';
import { readSettings } from './settings';

test.each([
  ['PORT', '70000'],
  ['PORT', '80.5'],
  ['PUBLIC_URL', 'plan.example.org'],
  ['PUBLIC_URL', 'http://plan.example.org'],
  ['PUBLIC_URL', 'http://192.168.1.10:4000'],
  ['PUBLIC_URL', 'http://localhost.example.org'],
  ['PUBLIC_URL', 'https://example.org/plan'],
  ['DATABASE_URL', 'mysql://localhost/plan'],
  ['SMTP_URL', 'mail.example.org'],
  ['MAIL_FROM', 'Mi Plan'],
  ['ADMIN_TOKEN', 'short'],
  ['TRUST_PROXY', 'yes'],
  ['LOG_LEVEL', 'loud'],
  ['S3_BUCKET', 'alone'],
  ['MIPLAN_APP_ID', 'miplan'],
  ['ANDROID_CERT_SHA256', 'AB:CD'],
  ['APPLE_TEAM_ID', 'ABC'],
])('%s=%s is refused by name', (name, value) => expect(() => readSettings({ [name]: value })).toThrow(name));

test.each([
  [' https://Plan.Example.org/ ', 'https://plan.example.org'],
  ['http://localhost:4000', 'http://localhost:4000'],
  ['http://[::1]:4000', 'http://[::1]:4000'],
  ['', undefined],
])('PUBLIC_URL=%s is read as %s', (PUBLIC_URL, read) => expect(readSettings({ PUBLIC_URL }).publicUrl).toBe(read));

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(readSettings({})).toMatchObject({ host: '127.0.0.1', port: 4000, trustProxy: 0 });
});

test('fingerprints are read in any case, with or without colons', () => {
  const [first, second] = ['AB', '0F'].map((pair) => Array(32).fill(pair).join(':'));
  const { phoneApp } = readSettings({ ANDROID_CERT_SHA256: `${first.toLowerCase()}, ${'0f'.repeat(32)}` });
  expect(phoneApp.androidCertificates).toEqual([first, second]);
});
