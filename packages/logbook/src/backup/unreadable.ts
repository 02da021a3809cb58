/** Stored data that this release cannot read. It is kept, reported and exported as it was found. */
export type Unreadable = {
  key: string;
  /** `unavailable`: the device failed to hand the value over, so there is no text. */
  reason: 'damaged' | 'newer' | 'unavailable';
  text?: string;
};
