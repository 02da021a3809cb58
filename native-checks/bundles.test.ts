import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import {
  appFolder,
  apps,
  inTemporaryFolder,
  nativePlatformsOf,
  readJson,
  runExpo,
} from './support/expo';

const HERMES_MAGIC = 'c61fbc03c103191f';
/** Hermes ships no compiler for Linux on Arm, so there the bundle stays JavaScript. */
const canCompile = !(process.platform === 'linux' && process.arch === 'arm64');

const targets = apps.flatMap((app) => nativePlatformsOf(app).map((platform) => [app, platform]));

test.each(targets)('%s bundles for %s', (app, platform) =>
  inTemporaryFolder(async (output) => {
    const args = ['export', '--platform', platform, '--output-dir', output];
    await runExpo('cli', canCompile ? args : [...args, '--no-bytecode'], appFolder(app));

    const { bundle } = readJson(output, 'metadata.json').fileMetadata[platform];
    const bytes = readFileSync(path.join(output, bundle));
    expect(bytes.includes('mixWithOthers'), 'the cue player is in the bundle').toBe(true);
    expect(bytes.toString('hex', 0, 8) === HERMES_MAGIC).toBe(canCompile);
  }),
);
