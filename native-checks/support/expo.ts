import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const root = path.join(__dirname, '../..');
export const apps = readdirSync(path.join(root, 'apps'));
export const appFolder = (app: string) => path.join(root, 'apps', app);
export const readJson = (...parts: string[]) =>
  JSON.parse(readFileSync(path.join(...parts), 'utf8'));

export function nativePlatformsOf(app: string): string[] {
  const { platforms = ['ios', 'android'] } = readJson(appFolder(app), 'app.json').expo;
  return platforms.filter((platform) => platform !== 'web');
}

/** Runs one of Expo's commands offline, and resolves to what it printed. */
export async function runExpo(bin: 'cli' | 'autolinking', args: string[], cwd: string) {
  const script = path.join(root, 'node_modules/expo/bin', bin);
  const { stdout } = await promisify(execFile)(process.execPath, [script, ...args], {
    cwd,
    // Vitest's NODE_ENV would make Babel compile for tests.
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: Infinity,
  });
  return stdout;
}

export async function inTemporaryFolder<T>(work: (folder: string) => Promise<T>): Promise<T> {
  const folder = mkdtempSync(path.join(tmpdir(), 'native-check-'));
  try {
    return await work(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** The folder of each native library that a build for `platform` would link, by its name. */
export async function linkedLibraries(app: string, platform: 'ios' | 'android') {
  const ask = async (command: string) =>
    JSON.parse(
      await runExpo('autolinking', [command, '--platform', platform, '--json'], appFolder(app)),
    );
  const expoModules = Object.entries(await ask('search'));
  const others = Object.entries((await ask('react-native-config')).dependencies);
  return Object.fromEntries([
    ...expoModules.map(([name, module]) => [name, module.path]),
    ...others.map(([name, library]) => [name, library.root]),
  ]) as Record<string, string>;
}
