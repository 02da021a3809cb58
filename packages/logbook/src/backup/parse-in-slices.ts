import { BackupError } from './backup-error';
import type { Job } from './slices';

/** A backup is about ten levels deep. Far deeper text could overflow a parser's stack. */
const MAX_DEPTH = 32;
/** The file is level 1, its lists are level 2, and their records are level 3. */
const RECORD_DEPTH = 3;
const SLICE_LENGTH = 32_768;

function parse(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError('damaged');
  }
}

const childrenOf = (value: unknown): Record<string, unknown> =>
  typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};

/** Puts each record where its stand-in, `[index]`, is. */
function restore(outline: unknown, records: readonly unknown[]): unknown {
  for (const list of Object.values(childrenOf(outline)).map(childrenOf)) {
    for (const [key, child] of Object.entries(list)) {
      if (Array.isArray(child)) list[key] = records[child[0]];
    }
  }
  return outline;
}

/**
 * Gives what JSON.parse gives. One call of that on a long log would freeze the screen, so this
 * finds where each record starts and ends, and parses the records one by one.
 */
export function* parseInSlices(text: string): Job<unknown> {
  // Everything up to the next bracket outside a string. The count bounds the engine's stack.
  const filler = /(?:[^"[\]{}]+|"[^"\\]*(?:\\[^][^"\\]*)*"){1,200}/y;
  const records: unknown[] = [];
  let outline = '';
  let cutAt = 0;
  let depth = 0;
  let pauseAt = SLICE_LENGTH;

  for (let at = 0; at < text.length;) {
    const char = text[at];
    if (char === '{' || char === '[') {
      if (++depth > MAX_DEPTH) throw new BackupError('nested');
      if (depth === RECORD_DEPTH) {
        outline += `${text.slice(cutAt, at)}[${records.length}]`;
        cutAt = at;
      }
      at++;
    } else if (char === '}' || char === ']') {
      at++;
      if (depth-- === RECORD_DEPTH) {
        records.push(parse(text.slice(cutAt, at)));
        cutAt = at;
      }
    } else {
      filler.lastIndex = at;
      if (!filler.test(text)) throw new BackupError('cutOff');
      at = filler.lastIndex;
    }
    if (at > pauseAt) {
      pauseAt = at + SLICE_LENGTH;
      yield at / text.length;
    }
  }
  if (depth > 0) throw new BackupError('cutOff');
  return restore(parse(outline + text.slice(cutAt)), records);
}
