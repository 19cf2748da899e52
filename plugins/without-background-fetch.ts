import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes the iOS background mode `fetch`, which expo-task-manager always adds. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

export default withoutBackgroundFetch;
