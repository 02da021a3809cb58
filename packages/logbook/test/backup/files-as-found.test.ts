import canonicalJson from 'fast-json-stable-stringify';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleLog, sampleProfile } from '../../../../test/sample-log';
import { checkBackupSize, finish, toCsv } from '../../src';
import { parseInSlices } from '../../src/backup/parse-in-slices';
import { backupOf, importOf } from './support';

const log = sampleLog(12).map((entry) => ({ ...entry, notes: 'Très "dur" 🥵 ]} \\' }));
const text = backupOf({ log, profile: sampleProfile() });
const file = JSON.parse(text);
const indented = JSON.stringify(file, null, 2);
const escaped = (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`;
const piecesOf = (whole, length) => whole.match(new RegExp(`[^]{1,${length}}`, 'g'));

test.each([
  ['a byte order mark', `\uFEFF${text}`],
  ['indentation', indented],
  ['tabs', JSON.stringify(file, null, '\t')],
  ['CRLF and a last line break', `${indented}\n`.replaceAll('\n', '\r\n')],
  ['sorted keys', canonicalJson(file)],
  ['escaped accents and emoji', text.replace(/[^ -~]/g, escaped)],
])('a backup re-saved with %s imports the same', (_, resaved) => {
  expect(importOf(resaved)).toEqual(importOf(text));
  expect(importOf(resaved).changes.log).toEqual(log);
});

test.each([
  ['nothing', '', /is empty/],
  ['only white space', '\uFEFF \r\n', /is empty/],
  ['our CSV', toCsv(log), /is a CSV file/],
  ['our CSV with semicolons', 'date;workout;score;rx;notes\r\n', /is a CSV file/],
  ['prose', 'Monday: Fran, 4:30', /not a backup/],
  ["another app's JSON", '{"version":1,"log":[]}', /not a backup/],
  ['a list', '[1,2]', /not a backup/],
  ['a long foreign file', JSON.stringify(Array(500_000).fill({})), /not a backup/],
  ['a newer version', JSON.stringify({ format: file.format, version: 2 }), /newer version/],
  ['deep lists', '['.repeat(100_000) + ']'.repeat(100_000), /nested too deeply/],
  ['deep objects in a backup', text.replace('"log":[', `$&${'{"a":'.repeat(1e6)}`), /nested/],
  ['a stray comma', text.replace('"rx":', ',"rx":'), /no longer valid JSON/],
  ['two backups in a row', text + text, /no longer valid JSON/],
  ['no log', JSON.stringify({ ...file, log: undefined }), /lost its log/],
  ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le').toString(), /not UTF-8/],
  ['Latin-1', Buffer.from(backupOf({}), 'latin1').toString(), /not UTF-8/],
  ['UTF-8 encoded twice', Buffer.from(text).toString('latin1'), /not UTF-8/],
])('a file holding %s is refused with its cause', (_, content, cause) => {
  expect(() => importOf(content)).toThrow(cause);
});

test('a backup cut off at any point says so', () => {
  const short = backupOf({ log: log.slice(0, 1) });
  for (let length = 1; length < short.length; length++) {
    expect(() => importOf(short.slice(0, length))).toThrow(/cut off/);
  }
});

const long = JSON.parse(backupOf({ log: sampleLog(1200) }));

test.each([997, 100_000, 10_000_000])('a long backup in pieces of %i reads whole', (length) => {
  const pieces = piecesOf(JSON.stringify(long, null, 1), length);
  expect(finish(parseInSlices(pieces))).toEqual(long);
});

test('a long backup is known as ours even if its name falls across two pieces', () => {
  const whole = JSON.stringify(long, null, 1);
  expect(whole.length).toBeGreaterThan(1_000_000);
  expect(importOf([whole.slice(0, 20), whole.slice(20)]).entries.added).toBe(1200);
});

test.each(['', ',,'])('a long list with %j between its records is refused', (separator) => {
  const record = JSON.stringify({ notes: 'x'.repeat(40_000) });
  const damaged = `{"log":[${record}${separator}${record}]}`;
  expect(() => finish(parseInSlices([damaged]))).toThrow(/no longer valid JSON/);
});

test('a file over 100 MB is refused by its size alone', () => {
  expect(() => checkBackupSize(100_000_000)).not.toThrow();
  expect(() => checkBackupSize(100_000_001)).toThrow(/over 100 MB/);
});

const outcomeOf = (parse) => {
  try {
    return { value: parse() };
  } catch {
    return 'refused';
  }
};

test('parsing in slices agrees with JSON.parse, on valid and on damaged text', () => {
  const anyJson = fc.json({ depthSize: 'xlarge', maxDepth: 6, stringUnit: 'binary-ascii' });
  const anyDamage = fc.constantFrom('', '', '', ...'[]{}",:\\0');
  fc.assert(
    fc.property(anyJson, fc.nat(), anyDamage, fc.nat(20), (json, position, damage, extra) => {
      const at = position % json.length;
      const candidate = json.slice(0, at) + damage + json.slice(at);
      expect(outcomeOf(() => finish(parseInSlices(piecesOf(candidate, 1 + extra))))).toEqual(
        outcomeOf(() => JSON.parse(candidate)),
      );
    }),
    { numRuns: 3000 },
  );
});
