// Sets up @iternio/react-native-auto-play, which has no config plugin of its own.
const { readFileSync } = require('node:fs');

const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const SCENE_SOURCE = readFileSync(require.resolve('./CarScenes.swift'), 'utf8');
const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: true,
  UISceneConfigurations: {
    CPTemplateApplicationSceneSessionRoleApplication: [
      {
        UISceneClassName: 'CPTemplateApplicationScene',
        UISceneConfigurationName: 'CarPlayHeadUnit',
        UISceneDelegateClassName: 'HeadUnitSceneDelegate',
      },
    ],
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneClassName: 'UIWindowScene',
        UISceneConfigurationName: 'Phone',
        UISceneDelegateClassName: 'PhoneSceneDelegate',
      },
    ],
  },
};

const UNUSED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'androidx.car.app.MAP_TEMPLATES',
  'com.google.android.gms.permission.CAR_FUEL',
  'com.google.android.gms.permission.CAR_MILEAGE',
  'com.google.android.gms.permission.CAR_SPEED',
];

const SERVICE_NAME = 'com.margelo.nitro.swe.iternio.reactnativeautoplay.AndroidAutoService';
// The library's declaration also offers turn-by-turn directions and the instrument cluster.
// Its map template needs the navigation category.
const SERVICE = {
  $: { 'android:name': SERVICE_NAME, 'android:exported': 'true', 'tools:node': 'replace' },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'androidx.car.app.CarAppService' } }],
      category: [{ $: { 'android:name': 'androidx.car.app.category.NAVIGATION' } }],
    },
  ],
};

const withCarPlayEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.carplay-maps'] = true;
    return mod;
  });

const withSceneManifest = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return mod;
  });

const withSceneSource = (config) =>
  withAppDelegate(config, (mod) => {
    if (!mod.modResults.contents.includes(SCENE_SOURCE)) mod.modResults.contents += `\n${SCENE_SOURCE}`;
    return mod;
  });

const withCarService = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const otherServices = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME);
    application.service = [...otherServices, SERVICE];
    return mod;
  });

module.exports = function withCar(config) {
  return withPlugins(config, [
    withCarPlayEntitlement,
    withSceneManifest,
    withSceneSource,
    withCarService,
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
  ]);
};
