// Reads what the projects from `expo prebuild` declare.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

type RunCommand = (command: string, ...commandArguments: string[]) => string;

interface PrivacyManifest {
  NSPrivacyTracking: boolean;
  NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPIType: string }[];
}

const PERMISSION_ELEMENT = /<uses-permission[^>]*android:name="[^"]*\.(\w+)"[^>]*>/g;
const TARGET_NAME = /isa = PBXNativeTarget;[\s\S]*?\n\s*name = "?([^";]+)/g;

/** The source directories of the Android libraries that autolinking adds, by package name. */
function findAndroidLibraries(runCommand: RunCommand): Map<string, string[]> {
  const runAutolinking = (command: string) =>
    JSON.parse(runCommand('expo-modules-autolinking', command, '--json', '--platform', 'android'));
  const packages: Record<string, { platforms: { android: { sourceDir: string } | null } }> =
    runAutolinking('react-native-config').dependencies;
  const modules: { packageName: string; projects?: { sourceDir: string }[] }[] =
    runAutolinking('resolve').modules;
  return new Map([
    ...Object.entries(packages).flatMap(([name, { platforms }]) =>
      platforms.android ? [[name, [platforms.android.sourceDir]] as [string, string[]]] : [],
    ),
    ...modules.map(({ packageName, projects = [] }): [string, string[]] => [
      packageName,
      projects.map(({ sourceDir }) => sourceDir),
    ]),
  ]);
}

/** The short names of the permissions that remain after Gradle has merged `manifests`. */
function mergePermissions(manifests: string[]): string[] {
  const elements = [...manifests.join('\n').matchAll(PERMISSION_ELEMENT)];
  const names = new Set(elements.map(([, name = '']) => name));
  for (const [element, name = ''] of elements)
    if (element.includes('tools:node="remove"')) names.delete(name);
  return [...names];
}

export function readNativeProject(directory: string, runCommand: RunCommand) {
  const readText = (filePath: string) => readFileSync(path.resolve(directory, filePath), 'utf8');
  const readPlist = (name: string) => plist.parse(readText(`ios/Couplet/${name}`));
  const xcodeProject = readText('ios/Couplet.xcodeproj/project.pbxproj');
  const infoPlist: { UIBackgroundModes?: string[]; UIApplicationSceneManifest?: object } =
    readPlist('Info.plist');
  const androidManifest = readText('android/app/src/main/AndroidManifest.xml');
  const libraries = findAndroidLibraries(runCommand);
  const libraryManifests = [...libraries.values()]
    .flat()
    .map((sourceDirectory) => path.join(sourceDirectory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map(readText);
  return {
    xcodeProject,
    infoPlist,
    androidManifest,
    appDelegate: readText('ios/Couplet/AppDelegate.swift'),
    privacyManifest: readPlist('PrivacyInfo.xcprivacy') as PrivacyManifest,
    targetNames: [...xcodeProject.matchAll(TARGET_NAME)].map(([, name = '']) => name),
    entitlementKeys: Object.keys(readPlist('Couplet.entitlements')),
    usageKeys: Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    linkedPackages: [...libraries.keys()],
    permissions: mergePermissions([androidManifest, ...libraryManifests]),
  };
}

export type NativeProject = ReturnType<typeof readNativeProject>;
