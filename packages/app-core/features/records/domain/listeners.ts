/** Who changed a record: the athlete here (an edit or an import), sync, or another browser tab. */
export type Origin = 'local' | 'sync' | 'otherTab';

export function createListeners<Args extends unknown[]>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    subscribe(listener: (...args: Args) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notify: (...args: Args) => listeners.forEach((listener) => listener(...args)),
  };
}
