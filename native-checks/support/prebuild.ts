import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import {
  appFolder,
  inTemporaryFolder,
  linkedLibraries,
  nativePlatformsOf,
  root,
  runExpo,
} from './expo';

const MANIFEST = 'src/main/AndroidManifest.xml';
const { readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Generates an app's native projects in a copy of it, and returns the settings found there. */
export function prebuild(app: string) {
  return inTemporaryFolder(async (workspace) => {
    const project = copyApp(app, workspace);
    const platforms = nativePlatformsOf(app);
    const platform = platforms.length === 1 ? platforms[0] : 'all';
    await runExpo('cli', ['prebuild', '--no-install', '--platform', platform], project);
    return {
      ios: platforms.includes('ios') ? readIos(path.join(project, 'ios')) : undefined,
      android: platforms.includes('android')
        ? await readAndroid(app, path.join(project, 'android'))
        : undefined,
    };
  });
}

function copyApp(app: string, workspace: string) {
  const project = path.join(workspace, 'apps', app);
  const generated = ['node_modules', 'dist', 'ios', 'android', '.expo'];
  cpSync(appFolder(app), project, {
    recursive: true,
    filter: (source) => !generated.includes(path.relative(appFolder(app), source)),
  });
  const otherApps = readdirSync(path.join(root, 'apps')).filter((other) => other !== app);
  const shared = ['node_modules', 'packages', `apps/${app}/node_modules`];
  for (const link of [...shared, ...otherApps.map((other) => `apps/${other}`)]) {
    if (existsSync(path.join(root, link)))
      symlinkSync(path.join(root, link), path.join(workspace, link));
  }
  return project;
}

function readIos(folder: string) {
  const name = path.parse(readdirSync(folder).find((file) => file.endsWith('.xcodeproj'))).name;
  const read = (file: string) => readFileSync(path.join(folder, file), 'utf8');
  return {
    info: plist.parse(read(`${name}/Info.plist`)),
    entitlements: plist.parse(read(`${name}/${name}.entitlements`)),
    xcodeProject: read(`${name}.xcodeproj/project.pbxproj`),
  };
}

async function readAndroid(app: string, folder: string) {
  const { manifest } = await readAndroidManifestAsync(path.join(folder, 'app', MANIFEST));
  const [application] = manifest.application;
  return {
    manifest,
    mainActivity: application.activity.find(({ $ }) => $['android:name'] === '.MainActivity').$,
    services: (application.service ?? []).map(({ $ }) => $),
    permissions: await mergedPermissions(app, manifest),
    gradleProperties: readFileSync(path.join(folder, 'gradle.properties'), 'utf8').split('\n'),
    resources: readdirSync(path.join(folder, 'app/src/main/res'), { recursive: true }),
  };
}

/**
 * As Gradle would merge them: the app's and every linked library's, less those that the app
 * removes. What those libraries take from Maven in turn cannot be seen without building.
 */
async function mergedPermissions(app: string, appManifest) {
  const libraries = await Promise.all(
    Object.values(await linkedLibraries(app, 'android'))
      .map((folder) => path.join(folder, 'android', MANIFEST))
      .filter((file) => existsSync(file))
      .map(async (file) => (await readAndroidManifestAsync(file)).manifest),
  );
  const entries = [appManifest, ...libraries].flatMap(
    (manifest) => manifest['uses-permission'] ?? [],
  );
  const names = new Set<string>(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}
