import { execFileSync } from 'node:child_process';

import englishText from './locales/native/en.json';

let config;
let manifest;
let mainActivity;
let infoPlist;

beforeAll(() => {
  const cliArguments = ['node_modules/expo/bin/cli', 'config', '--type=introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  config = JSON.parse(execFileSync(process.execPath, cliArguments, { env, encoding: 'utf8' }));
  manifest = config._internal.modResults.android.manifest.manifest;
  mainActivity = manifest.application[0].activity[0];
  infoPlist = config._internal.modResults.ios.infoPlist;
});

describe('Android manifest', () => {
  function listRequestedPermissions() {
    return manifest['uses-permission']
      .map(({ $ }) => $)
      .filter(($) => $['tools:node'] !== 'remove');
  }

  function listIntentData() {
    return mainActivity['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $));
  }

  it('requests only the permissions in use', () => {
    const names = listRequestedPermissions().map((permission) => permission['android:name']);

    expect(names.sort()).toEqual([
      'android.permission.CAMERA',
      // For Metro. plugins/withOfflineRelease removes it from release builds.
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('limits the storage permissions to Android 12 and earlier', () => {
    const maxSdkVersions = listRequestedPermissions()
      .filter((permission) => permission['android:name'].endsWith('EXTERNAL_STORAGE'))
      .map((permission) => permission['android:maxSdkVersion']);

    expect(maxSdkVersions).toEqual(['32', '32']);
  });

  it('declares no background service', () => {
    expect(manifest.application[0].service).toBeUndefined();
  });

  it('allows every orientation', () => {
    expect(mainActivity.$['android:screenOrientation']).toBe('unspecified');
  });

  it('keeps the activity when a keyboard or switch connects', () => {
    expect(mainActivity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  it.each([
    ['links with the URL scheme', { 'android:scheme': 'cubbysort' }],
    ['attachments of unknown type', { 'android:mimeType': 'application/octet-stream' }],
    ['files named .cubbysort', { 'android:pathPattern': '.*\\\\.cubbysort' }],
  ])('opens %s', (_, expectedData) => {
    expect(listIntentData()).toContainEqual(expect.objectContaining(expectedData));
  });
});

describe('Gradle properties', () => {
  it('raises the AsyncStorage cap to 64 MB', () => {
    expect(config._internal.modResults.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });
});

describe('Info.plist', () => {
  it('has usage descriptions for the camera, microphone and photo library only', () => {
    const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(entries)).toEqual(englishText.ios);
  });

  it('declares no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('includes AsyncStorage in device backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'lists all four orientations in %s',
    (key) => {
      expect(new Set(infoPlist[key]).size).toBe(4);
    },
  );

  it('allows Split View', () => {
    expect(infoPlist.UIRequiresFullScreen).toBe(false);
  });

  it('owns the document type of .cubbysort files', () => {
    const [exportedType] = infoPlist.UTExportedTypeDeclarations;

    expect(exportedType.UTTypeTagSpecification['public.filename-extension']).toEqual(['cubbysort']);
    expect(infoPlist.CFBundleDocumentTypes).toMatchObject([
      { LSHandlerRank: 'Owner', LSItemContentTypes: [exportedType.UTTypeIdentifier] },
    ]);
  });

  it('receives a copy of an opened document', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});

describe('layout direction', () => {
  it('stays left to right on iOS', () => {
    expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  it('stays left to right on Android', () => {
    const strings = config._internal.modResults.android.strings.resources.string;

    expect(strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
  });
});

describe('privacy manifest', () => {
  it('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });
});
