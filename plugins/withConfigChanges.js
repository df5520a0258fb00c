// Android restarts an activity for any change that its manifest does not claim, and a restart lands
// on Home. This adds the changes that Expo's template and expo-localization leave out.
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest } = configPlugins;

const CHANGES = [
  'fontScale',
  'fontWeightAdjustment', // Bold text
  'density', // Display size, or a foldable's other screen
  'navigation', // A keyboard with arrow keys connects
  'mcc', // The SIM's country
  'mnc', // The SIM's network
];

const withConfigChanges = (config) =>
  withAndroidManifest(config, (project) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(project.modResults).$;
    const claimed = attributes['android:configChanges'].split('|');
    attributes['android:configChanges'] = [...new Set([...claimed, ...CHANGES])].join('|');
    return project;
  });

export default withConfigChanges;
