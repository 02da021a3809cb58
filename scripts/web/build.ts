import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { appFolder, buildFolder, type App } from './apps';

export function buildForWeb(app: App): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: appFolder(app),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (app === 'mobile') {
    const skia = require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm');
    copyFileSync(skia, path.join(buildFolder(app), 'canvaskit.wasm'));
  }
}
