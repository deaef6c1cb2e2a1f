const { withInfoPlist } = require('expo/config-plugins');

const TV_PLUGIN_OPTIONS = {
  isTV: true,
  tvosDeploymentTarget: '16.4',
  androidTVRequired: true,
  androidTVBanner: './assets/tv/banner.png',
  appleTVImages: {
    icon: './assets/tv/icon.png',
    iconSmall: './assets/tv/icon-small.png',
    iconSmall2x: './assets/tv/icon-small-2x.png',
    topShelf: './assets/tv/top-shelf.png',
    topShelf2x: './assets/tv/top-shelf-2x.png',
    topShelfWide: './assets/tv/top-shelf-wide.png',
    topShelfWide2x: './assets/tv/top-shelf-wide-2x.png',
  },
};

// Prebuild applies the plugin of an installed expo-location also when it is not listed.
const LOCATION_PLUGIN_OPTIONS = {
  locationWhenInUsePermission: false,
  locationAlwaysPermission: false,
  locationAlwaysAndWhenInUsePermission: false,
  motionUsagePermission: false,
};

const SHARED_PLUGINS = ['expo-localization', 'expo-splash-screen', 'expo-secure-store'];
const PHONE_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'VIBRATE'];

const getPluginName = (plugin) => (Array.isArray(plugin) ? plugin[0] : plugin);

// An installed expo-task-manager always adds the `fetch` mode.
const withoutBackgroundModes = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.UIBackgroundModes;
    return mod;
  });

/** The TV app has no links, location, widgets, background work or accounts, and collects no data. */
function createTvConfig({ scheme, experiments, ios, android, plugins, ...sharedConfig }) {
  return withoutBackgroundModes({
    ...sharedConfig,
    userInterfaceStyle: 'dark',
    ios: {
      ...ios,
      entitlements: {},
      privacyManifests: { ...ios.privacyManifests, NSPrivacyCollectedDataTypes: [] },
    },
    android: {
      ...android,
      permissions: [],
      blockedPermissions: [
        ...android.blockedPermissions,
        ...PHONE_PERMISSIONS.map((name) => `android.permission.${name}`),
      ],
    },
    plugins: [
      ...plugins.filter((plugin) => SHARED_PLUGINS.includes(getPluginName(plugin))),
      ['expo-location', LOCATION_PLUGIN_OPTIONS],
      ['@react-native-tvos/config-tv', TV_PLUGIN_OPTIONS],
    ],
  });
}

module.exports = { createTvConfig };
