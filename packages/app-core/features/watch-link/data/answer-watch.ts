import type { Entitlement, LogEntry } from '@workout-timer/catalog';
import * as v from 'valibot';
import { mergeIncoming, profileRecords } from '../../sync/data/local-records';
import { listenFor, requestSchema, type Link, type Reply, type Request } from '../domain/messages';

const resultSchema = v.object({ kind: v.literal('entry') });

type Phone = {
  readEntitlement: () => Promise<Entitlement | null>;
  /** If it rejects, the watch sends the result again. */
  onResult: (entry: LogEntry) => Promise<void>;
};

/** The phone's side. It takes results after a lapse too: they were earned, and exist nowhere else. */
export function answerWatch(link: Link, { readEntitlement, onResult }: Phone): () => void {
  async function answer(request: Request) {
    // The watch's profile is only a copy of the phone's, so nothing but results is taken.
    if (request.ask === 'push' && v.is(resultSchema, request.record)) {
      const [stored] = await mergeIncoming([request.record]);
      // It was set aside. With no reply the watch keeps it, for a version that can read it.
      if (!stored) return;
      if (stored.kind === 'entry') await onResult(stored.value);
    }
    const reply: Reply = {
      replyTo: request.id,
      records: await profileRecords(),
      entitlement: await readEntitlement(),
    };
    link.send(JSON.stringify(reply));
  }

  // If storage fails there is no reply either, and the watch asks again.
  return listenFor(link, requestSchema, (request) => void answer(request).catch(() => {}));
}
