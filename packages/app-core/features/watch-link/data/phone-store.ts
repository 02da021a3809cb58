import type { Entitlement } from '@workout-timer/catalog';
import { newId } from '../../../lib/id';
import type { SyncStore } from '../../sync/domain/sync-store';
import { listenFor, replySchema, type Link, type Reply, type Request } from '../domain/messages';

const REPLY_WAIT_MS = 5_000;

function ask(link: Link, request: Request): Promise<Reply> {
  return new Promise((resolve, reject) => {
    const stopListening = listenFor(link, replySchema, (reply) => {
      if (reply.replyTo !== request.id) return;
      clearTimeout(waiting);
      stopListening();
      resolve(reply);
    });
    const waiting = setTimeout(() => {
      stopListening();
      reject(new Error('The phone did not answer.'));
    }, REPLY_WAIT_MS);
    link.send(JSON.stringify(request));
  });
}

/** The phone as the watch's store, so that the sync engine queues and retries its results. */
export const phoneStore = (
  link: Link,
  keepEntitlement: (entitlement: Entitlement | null) => Promise<void>,
): SyncStore => ({
  async pull(since) {
    const { records, entitlement } = await ask(link, { id: newId(), ask: 'pull' });
    await keepEntitlement(entitlement);
    return { records, cursor: since };
  },

  // One at a time, since a message holds at most 100 KB.
  async push(records) {
    for (const record of records) await ask(link, { id: newId(), ask: 'push', record });
  },
});
