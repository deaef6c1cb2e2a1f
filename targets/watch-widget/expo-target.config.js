/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'CoupletComplications',
  displayName: 'Couplet',
  bundleIdentifier: '.watch.complications',
  deploymentTarget: '10.0',
  entitlements: {
    'com.apple.security.application-groups': config.ios.entitlements['com.apple.security.application-groups'],
  },
});
