import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { join } from 'node:path';

const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

/**
 * Removes the network permissions in the manifest of Android's `release` build type.
 * `android.blockedPermissions` would also remove them from debug builds, which must reach Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, {
        manifest: {
          $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
          },
          queries: [],
          'uses-permission': NETWORK_PERMISSIONS.map((name) => ({
            $: { 'android:name': name, 'tools:node': 'remove' },
          })),
        },
      });
      return modConfig;
    },
  ]);

export default withOfflineRelease;
