import type { Page } from '@playwright/test';
import { byShard } from '@workout-timer/app-core/features/records/domain/shard-key';
import { pack } from '@workout-timer/app-core/features/records/domain/stored-value';
import type { LogEntry, Profile } from '@workout-timer/catalog';
import { sampleProfile } from '../../test/sample-log';

type Seed = {
  log?: readonly LogEntry[];
  profile?: Profile;
  /** Other stored documents by key, such as `entitlement`. */
  documents?: Record<string, unknown>;
  /** Text to store exactly as given, by key. */
  raw?: Record<string, string>;
  /** The phone app, unless given. */
  app?: 'tv' | 'watch';
};

/** Writes straight into an app's IndexedDB. Follow it with `page.goto`. */
export async function seed(page: Page, content: Seed = {}) {
  const { log = [], profile = sampleProfile(), documents, raw, app } = content;
  const values = [
    ...[...byShard('log', log)].map(([key, entries]) => [key, pack(entries)]),
    ...Object.entries({ profile, ...documents }).map(([key, value]) => [key, pack([value])]),
    ...Object.entries(raw ?? {}),
  ];
  // An empty page on the app's origin, so that the app does not start before its data is there.
  await page.route('**/seed', (route) => route.fulfill({ contentType: 'text/html' }), { times: 1 });
  await page.goto('/seed');
  await page.evaluate(
    ([database, json]) =>
      new Promise<void>((resolve, reject) => {
        const request = indexedDB.open(database);
        request.onupgradeneeded = () => request.result.createObjectStore('values');
        request.onerror = () => reject(request.error);
        request.onsuccess = () => {
          const transaction = request.result.transaction('values', 'readwrite');
          for (const [key, text] of JSON.parse(json))
            transaction.objectStore('values').put(text, key);
          transaction.oncomplete = () => resolve();
          transaction.onabort = () => reject(transaction.error);
        };
      }),
    [app ? `workout-timer/${app}` : 'workout-timer', JSON.stringify(values)] as const,
  );
}
