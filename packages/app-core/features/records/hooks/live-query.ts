import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { StoredDocument } from '../data/stored-document';

type Source<Data> = {
  load: () => Promise<Data>;
  /** Calls `update` with each later change. A change may already be in the data it is given. */
  follow: (update: (change: (data: Data) => Data) => void, client: QueryClient) => void;
};

/** A query that loads once, then follows every write, whoever makes it, without loading again. */
export function liveQuery<Data>(name: string, { load, follow }: Source<Data>) {
  const queryKey = [name];
  const following = new WeakSet<QueryClient>();

  function update(client: QueryClient, change: (data: Data) => Data) {
    const apply = () =>
      client.setQueryData<Data>(queryKey, (data) => (data === undefined ? data : change(data)));
    // A load that is under way may already be past the key that changed.
    const query = client.getQueryCache().find({ queryKey });
    if (query?.state.fetchStatus === 'fetching') query.promise?.then(apply, apply);
    else apply();
  }

  return queryOptions({
    queryKey,
    queryFn({ client }) {
      if (!following.has(client)) follow((change) => update(client, change), client);
      following.add(client);
      return load();
    },
    gcTime: Infinity,
  });
}

/** A document's value, or null, kept current through imports and other tabs' writes too. */
export const documentQuery = <T>({ key, read, subscribe }: StoredDocument<T>) =>
  liveQuery<T | null>(key, {
    load: read,
    follow: (update) => subscribe((value) => update(() => value)),
  });
