/** Text by key: AsyncStorage on devices, IndexedDB in a browser. */
export type KeyValueStore = {
  keys(): Promise<readonly string[]>;
  get(key: string): Promise<string | undefined>;
  /** Replaces a value with `change` of it, in one write that no other tab can come between. */
  update(key: string, change: (text: string | undefined) => string | undefined): Promise<void>;
  onOtherTabWrite(listener: (key: string) => void): void;
};
