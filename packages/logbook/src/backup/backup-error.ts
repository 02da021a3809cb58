export const MAX_BACKUP_MB = 100;

const messages = {
  oversized: `This file is over ${MAX_BACKUP_MB} MB, the most that can be imported.`,
  empty: 'This file is empty. Export the backup again.',
  csv: 'This is a CSV file, which holds only a summary. Choose the JSON export.',
  foreign: 'This file is not a backup from this app. Choose a file made with Export JSON.',
  encoding: 'This file is not UTF-8 text. Choose the backup as it was exported.',
  cutOff: 'This file is cut off before its end. Copy or export the backup again.',
  nested: 'This file is nested too deeply to be a backup. Choose a file made with Export JSON.',
  damaged:
    'This file is damaged: it is no longer valid JSON. Choose the backup as it was exported.',
  incomplete:
    'This backup has lost its log, date or version. Choose the backup as it was exported.',
  newer: 'This backup is from a newer version of the app. Update the app, then import it.',
};

/** Why a file cannot be imported. Its message is written for the athlete. */
export class BackupError extends Error {
  constructor(readonly reason: keyof typeof messages) {
    super(messages[reason]);
  }
}
