const messages = {
  failed: 'Could not save. Storage may be full: free some space, then try again.',
  newer: 'Could not save over data from a newer version. Update the app, then try again.',
  invalid: 'Could not save, because a value is out of range.',
};

/** A write that changed nothing. Its message is written for the athlete. */
export class StorageError extends Error {
  constructor(reason: keyof typeof messages, cause?: unknown) {
    super(messages[reason], { cause });
  }
}
