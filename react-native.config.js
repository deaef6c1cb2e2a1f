// Autolinking reads this file during `pod install` and each Gradle build.
const isTv = process.env.EXPO_TV === '1';
const hasCar = process.env.COUPLET_CAR === '1' && !isTv;

const unlinkedPackages = [
  ...(hasCar ? [] : ['@iternio/react-native-auto-play']),
  ...(isTv ? ['react-native-android-widget', 'react-native-watch-connectivity'] : []),
];

module.exports = {
  dependencies: Object.fromEntries(
    unlinkedPackages.map((name) => [name, { platforms: { ios: null, android: null } }]),
  ),
};
