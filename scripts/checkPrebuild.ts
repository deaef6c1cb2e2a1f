// Generates the native projects of each build in a temporary directory, and checks what they declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readNativeProject, type NativeProject } from './nativeProject';

const INPUT_PATHS = [
  'package.json',
  'app.json',
  'app.config.js',
  'react-native.config.js',
  'assets',
  'modules',
  'plugins',
  'targets',
];
const CAR_PACKAGE = '@iternio/react-native-auto-play';
const APP_GROUP_ENTITLEMENT = 'com.apple.security.application-groups';

const PHONE_TARGETS = ['Couplet', 'CoupletComplications', 'CoupletWatch', 'CoupletWidget'];
const PHONE_USAGE_KEYS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];
const TV_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET'];
const PHONE_PERMISSIONS = [
  ...TV_PERMISSIONS,
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
  'VIBRATE',
];
const CAR_PERMISSIONS = [...PHONE_PERMISSIONS, 'ACCESS_SURFACE', 'NAVIGATION_TEMPLATES', 'WAKE_LOCK'];
const REQUIRED_REASON_APIS = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];

function assertSameMembers(actual: readonly string[], expected: readonly string[], subject: string): void {
  assert.deepEqual({ [subject]: [...actual].sort() }, { [subject]: [...expected].sort() });
}

function checkPrivacyManifest({ privacyManifest }: NativeProject): void {
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assertSameMembers(
    privacyManifest.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType),
    REQUIRED_REASON_APIS.map((name) => `NSPrivacyAccessedAPICategory${name}`),
    'requiredReasonApis',
  );
}

function checkSharedPhoneSettings(project: NativeProject): void {
  assertSameMembers(project.targetNames, PHONE_TARGETS, 'targets');
  assertSameMembers(project.usageKeys, PHONE_USAGE_KEYS, 'usageDescriptions');
  assertSameMembers(
    project.infoPlist.UIBackgroundModes ?? [],
    ['fetch', 'location', 'processing'],
    'backgroundModes',
  );
  assert.match(project.androidManifest, /android\.appwidget\.action\.APPWIDGET_UPDATE/);
  assert.match(project.xcodeProject, /Embed Watch Content/);
}

function checkPhone(project: NativeProject): void {
  checkSharedPhoneSettings(project);
  assertSameMembers(project.entitlementKeys, [APP_GROUP_ENTITLEMENT], 'entitlements');
  assertSameMembers(project.permissions, PHONE_PERMISSIONS, 'permissions');
  assert.ok(!project.linkedPackages.includes(CAR_PACKAGE), `${CAR_PACKAGE} is linked without COUPLET_CAR`);
  assert.equal(project.infoPlist.UIApplicationSceneManifest, undefined);
}

function checkCar(project: NativeProject): void {
  checkSharedPhoneSettings(project);
  assertSameMembers(
    project.entitlementKeys,
    [APP_GROUP_ENTITLEMENT, 'com.apple.developer.carplay-maps'],
    'entitlements',
  );
  assertSameMembers(project.permissions, CAR_PERMISSIONS, 'permissions');
  assert.ok(project.linkedPackages.includes(CAR_PACKAGE), `${CAR_PACKAGE} is not linked with COUPLET_CAR`);
  assert.match(JSON.stringify(project.infoPlist.UIApplicationSceneManifest), /HeadUnitSceneDelegate/);
  assert.match(project.appDelegate, /func getRootViewForAutoplay/);
  assert.match(project.androidManifest, /androidx\.car\.app\.CarAppService/);
}

function checkTv(project: NativeProject): void {
  assertSameMembers(project.targetNames, ['Couplet'], 'targets');
  assertSameMembers(
    [...project.entitlementKeys, ...project.usageKeys],
    [],
    'entitlementsAndUsageDescriptions',
  );
  assertSameMembers(project.permissions, TV_PERMISSIONS, 'permissions');
  assert.equal(project.infoPlist.UIBackgroundModes, undefined);
  assert.match(project.xcodeProject, /SDKROOT = appletvos/);
  assert.match(project.androidManifest, /LEANBACK_LAUNCHER/);
}

const BUILDS = [
  { name: 'phone', variables: {}, checkProject: checkPhone },
  { name: 'car', variables: { COUPLET_CAR: '1' }, checkProject: checkCar },
  { name: 'TV', variables: { EXPO_TV: '1' }, checkProject: checkTv },
];

for (const { name, variables, checkProject } of BUILDS) {
  const directory = mkdtempSync(path.join(tmpdir(), 'couplet-prebuild-'));
  const env = {
    ...process.env,
    COUPLET_CAR: '',
    EXPO_TV: '',
    APPLE_TEAM_ID: 'TEAMID0000',
    EXPO_OFFLINE: '1',
    ...variables,
  };
  const runCommand = (command: string, ...commandArguments: string[]) =>
    execFileSync(command, commandArguments, { cwd: directory, env, encoding: 'utf8' });
  try {
    for (const input of INPUT_PATHS.filter(existsSync))
      cpSync(input, path.join(directory, input), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
    runCommand(
      'expo',
      'prebuild',
      '--no-install',
      '--template',
      path.resolve('node_modules/expo/template.tgz'),
    );
    const project = readNativeProject(directory, runCommand);
    checkPrivacyManifest(project);
    checkProject(project);
    console.log(
      `${name}: targets ${project.targetNames.join(', ')}; ${project.permissions.length} permissions`,
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}
