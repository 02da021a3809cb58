import { finish, planImport, writeBackup } from '../../src';

export const nothing = { profile: null, savedPlans: [], log: [], unfinishedRun: null };

export function backupOf(content) {
  const pieces = [];
  const rest = { exportedAt: '2027-01-06T12:00:00.000Z', entitlement: null, unreadable: [] };
  finish(writeBackup({ ...nothing, ...rest, ...content }, (text) => pieces.push(text)));
  return pieces.join('');
}

/** `text` is whole, or a list of pieces. */
export const importOf = (text, held = {}) =>
  finish(planImport([text].flat(), { ...nothing, ...held }));
