import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * A keyboard or switch interface that connects or sleeps can change Android's `navigation`
 * configuration. Unless the activity declares it, Android recreates it, which ends the lesson.
 */
const withNavigationConfigChange: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = new Set(attributes['android:configChanges']?.split('|')).add(
      'navigation',
    );
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });

export default withNavigationConfigChange;
