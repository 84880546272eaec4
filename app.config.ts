import type { ExpoConfig } from 'expo/config';

import englishText from './locales/native/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.cubbysort';
const PACKAGE_TYPE_ID = `${APPLICATION_ID}.package`;
const PACKAGE_TYPE_NAME = 'Cubby Sort file';
const PACKAGE_EXTENSION = 'cubbysort';

const PRIMARY_COLOR = '#0A7569';
const LIGHT_BACKGROUND_COLOR = '#F3F5F6';
const DARK_BACKGROUND_COLOR = '#000000';

/** The required-reason APIs that React Native, AsyncStorage and Expo's modules call. */
const REASON_CODES_BY_API = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  buildNumber: '1',
  supportsTablet: true,
  icon: {
    light: './assets/icons/icon.png',
    dark: './assets/icons/ios-dark.png',
    tinted: './assets/icons/ios-tinted.png',
  },
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    ...englishText.ios,
    RCTAsyncStorageExcludeFromBackup: false,
    // iOS then copies an opened file into the app's Inbox, where it needs no security scope.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: PACKAGE_TYPE_NAME,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Owner',
        LSItemContentTypes: [PACKAGE_TYPE_ID],
      },
    ],
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: PACKAGE_TYPE_ID,
        UTTypeDescription: PACKAGE_TYPE_NAME,
        // Not public.json: Quick Look would preview the file as text.
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: { 'public.filename-extension': [PACKAGE_EXTENSION] },
      },
    ],
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API).map(([api, reasonCodes]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
      NSPrivacyAccessedAPITypeReasons: reasonCodes,
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  versionCode: 1,
  adaptiveIcon: {
    foregroundImage: './assets/icons/android-foreground.png',
    monochromeImage: './assets/icons/android-monochrome.png',
    backgroundColor: PRIMARY_COLOR,
  },
  permissions: ['android.permission.CAMERA'],
  blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  intentFilters: [
    // Mail and chat apps send a URI without a file name, so only the MIME type can match.
    {
      action: 'VIEW',
      category: ['DEFAULT', 'BROWSABLE'],
      data: [
        { scheme: 'content', mimeType: 'application/octet-stream' },
        { scheme: 'content', mimeType: 'application/json' },
      ],
    },
    {
      action: 'VIEW',
      category: ['DEFAULT', 'BROWSABLE'],
      data: [
        {
          scheme: 'content',
          host: '*',
          mimeType: '*/*',
          pathPattern: `.*\\\\.${PACKAGE_EXTENSION}`,
        },
      ],
    },
  ],
};

const config: ExpoConfig = {
  name: 'Cubby Sort',
  slug: 'cubby-sort',
  description: 'Sorting lessons made from your own pictures.',
  version,
  scheme: 'cubbysort',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icons/icon.png',
  locales: { en: './locales/native/en.json', es: './locales/native/es.json' },
  ios,
  android,
  experiments: { reactCompiler: true },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 128,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/icons/splash.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-image-picker',
    // The default allows a mirrored layout, which would reverse the crop frame and screen switch.
    ['expo-localization', { supportsRTL: false }],
    './plugins/withAsyncStorageSize',
    './plugins/withNavigationConfigChange',
    './plugins/withOfflineRelease',
  ],
};

export default config;
