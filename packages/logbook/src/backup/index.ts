export { BackupError } from './backup-error';
export { toCsv, writeCsv } from './csv';
export type { AthleteData } from './format';
export * from './plan-import';
export { checkBackupSize } from './read-backup';
export * from './unreadable';
export * from './write-backup';
