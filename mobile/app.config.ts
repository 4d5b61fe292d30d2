import { cp } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = process.env.MIPLAN_APP_ID ?? 'app.miplan.paciente';
const PAGE = { light: '#EFF6E0', dark: '#011627' };
const LINKED_PATHS = ['/invitacion', '/entrar'];

/** Permissions that React Native's template or a library brings in, and that the app has no use for. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_FULL_SCREEN_INTENT',
];

function serverOf(address: string): URL {
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (url?.protocol === 'https:' && /^\/(api\/?)?$/.test(url.pathname)) return url;
  throw new Error("MIPLAN_API_URL must be the server's HTTPS address with no path, such as https://plan.example.com");
}

const server = process.env.MIPLAN_API_URL ? serverOf(process.env.MIPLAN_API_URL) : undefined;
const linkHost = server?.hostname;
const notifeeLibs = join(dirname(require.resolve('@notifee/react-native/package.json')), 'android', 'libs');

/** Notifee finds a reminder's icon by its name among the Android resources. */
const withNotificationIcon: ConfigPlugin = (expo) =>
  withDangerousMod(expo, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const resource = join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png');
      await cp(join(projectRoot, 'assets/notification-icon.png'), resource);
      return mod;
    },
  ]);

const config: ExpoConfig = {
  name: 'Mi Plan',
  slug: 'miplan',
  scheme: 'miplan',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'es',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#28502E',
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : undefined,
  },
  web: { output: 'single', lang: 'es', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    './plugins/withoutCloudBackup.js',
    'expo-image',
    'expo-localization',
    'expo-video',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-build-properties', { android: { extraMavenRepos: [notifeeLibs] } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Mi Plan usa la cámara para fotografiar tus platos e informes para tu nutricionista.',
        photosPermission: 'Mi Plan abre tus fotos para que elijas cuáles enviar a tu nutricionista.',
        microphonePermission: false,
      },
    ],
    [
      'expo-share-intent',
      {
        iosShareExtensionName: 'Enviar a Mi Plan',
        iosActivationRules: {
          NSExtensionActivationSupportsImageWithMaxCount: 1,
          NSExtensionActivationSupportsFileWithMaxCount: 1,
        },
        androidIntentFilters: ['image/*', 'application/pdf'],
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl: server?.origin, apiPort: Number(process.env.MIPLAN_API_PORT ?? 4000) },
};

export default withNotificationIcon(config);
