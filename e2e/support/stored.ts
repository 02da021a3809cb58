import type { Page } from '@playwright/test';

/** The records under every key that starts with `prefix`, straight from the phone's IndexedDB. */
export const storedRecords = (page: Page, prefix: string) =>
  page.evaluate(
    (start) =>
      new Promise<any[]>((resolve, reject) => {
        const opening = indexedDB.open('workout-timer');
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const values = opening.result.transaction('values').objectStore('values');
          const reading = values.getAll(IDBKeyRange.bound(start, `${start}\uffff`));
          reading.onsuccess = () =>
            resolve(reading.result.flatMap((text) => JSON.parse(text).records));
          opening.result.close();
        };
      }),
    prefix,
  );
