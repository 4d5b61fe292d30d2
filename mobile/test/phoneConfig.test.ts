import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sharp } from './support/pictures';

const { execFileSync } = globalThis.node.require('node:child_process');
const expoCli = globalThis.node.require.resolve('expo/bin/cli');

function introspect(settings) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const options = { cwd: `${__dirname}/..`, env, stdio: 'pipe' };
  return JSON.parse(execFileSync(process.execPath, [expoCli, 'config', '--type', 'introspect', '--json'], options));
}

test('the native projects get the ids, links, prompts and permissions that the app needs', () => {
  const config = introspect({ MIPLAN_API_URL: 'https://plan.example.com/', MIPLAN_APP_ID: 'org.example.plan' });
  const { infoPlist, entitlements } = config._internal.modResults.ios;
  const { manifest } = config._internal.modResults.android.manifest;
  const [application] = manifest.application;
  const filters = application.activity[0]['intent-filter'];
  const dataOf = (filter) => (filter.data ?? []).map(({ $ }) => Object.values($).join(' '));

  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(['org.example.plan', 'org.example.plan']);
  expect(config.extra.apiUrl).toBe('https://plan.example.com');
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('miplan');
  expect(filters.flatMap(dataOf)).toContain('miplan');
  expect(entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:plan.example.com']);
  expect(filters.filter(({ $ }) => $?.['android:autoVerify']).flatMap(dataOf)).toEqual([
    'https plan.example.com /invitacion',
    'https plan.example.com /entrar',
  ]);
  expect(Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
    NSCameraUsageDescription: expect.stringContaining('usa la cámara'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('abre tus fotos'),
  });
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(application.$['android:allowBackup']).toBe('false');
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("prebuild gives Android the reminders' icon, on the clear ground that the status bar needs", async () => {
  const { default: config } = globalThis.node.require('tsx/cjs/api').require('../app.config.ts', __filename);
  const platformProjectRoot = mkdtempSync(join(tmpdir(), 'miplan-android-'));
  await config.mods.android.dangerous({ modRequest: { projectRoot: `${__dirname}/..`, platformProjectRoot } });
  const icon = sharp(join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'));
  expect(await icon.metadata()).toMatchObject({ width: 96, height: 96 });
  expect((await icon.stats()).isOpaque).toBe(false);
  rmSync(platformProjectRoot, { recursive: true });
});

test('a server address without HTTPS stops the build', () => {
  expect(() => introspect({ MIPLAN_API_URL: 'http://plan.example.com' })).toThrow('MIPLAN_API_URL must be');
});
