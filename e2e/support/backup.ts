import type { Page } from '@playwright/test';
import { tap } from './steps';

/** Taps Import a backup on You, and picks a file: its bytes, or its path. */
export async function pickBackup(page: Page, file: Buffer | string) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Import a backup');
  await (
    await chooser
  ).setFiles(
    typeof file === 'string' ? file : { name: 'backup.json', mimeType: 'text/plain', buffer: file },
  );
}
