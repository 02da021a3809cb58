import { BackupError } from './backup-error';
import type { Job } from '../slices';

/** A backup is about ten levels deep. Far deeper text could overflow a parser's stack. */
const MAX_DEPTH = 32;
/** The file is level 1, and its lists are level 2. */
const LIST_DEPTH = 2;
const SLICE_LENGTH = 32_768;

function parse(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError('damaged');
  }
}

/** Adds a stretch of a list's text. A later stretch starts at a comma, so a dummy goes before it. */
function extend(list: unknown[], json: string) {
  const isFirst = list.length === 0;
  const records = parse(isFirst ? json : `[0 ${json}`) as unknown[];
  for (const record of records.slice(isFirst ? 0 : 1)) list.push(record);
}

/** Puts each list where its stand-in, `[index]`, is. */
function restore(outline: unknown, lists: readonly unknown[]): unknown {
  if (typeof outline !== 'object' || outline === null) return outline;
  const whole = (value: unknown) => (Array.isArray(value) ? lists[value[0]] : value);
  if (Array.isArray(outline)) return outline.map(whole);
  return Object.fromEntries(Object.entries(outline).map(([key, value]) => [key, whole(value)]));
}

/**
 * Gives what JSON.parse gives for the pieces joined. One call of that on a long log would freeze
 * the screen, so this finds where each record ends, and parses each list a few records at a time.
 */
export function* parseInSlices(pieces: readonly string[]): Job<unknown> {
  // Everything up to the next bracket outside a string. The count bounds the engine's stack.
  const filler = /(?:[^"[\]{}]+|"[^"\\]*(?:\\[^][^"\\]*)*"){1,200}/y;
  const lists: unknown[][] = [];
  let list: unknown[] | undefined;
  let outline = '';
  let unparsed = '';
  let openString = '';
  let depth = 0;

  for (const [index, piece] of pieces.entries()) {
    const text = openString + piece;
    let [at, cutAt, pauseAt] = [0, 0, SLICE_LENGTH];
    const cut = () => {
      const taken = unparsed + text.slice(cutAt, at);
      [unparsed, cutAt] = ['', at];
      return taken;
    };

    while (at < text.length) {
      const char = text[at];
      if (char === '{' || char === '[') {
        if (++depth > MAX_DEPTH) throw new BackupError('nested');
        if (depth === LIST_DEPTH && char === '[') {
          outline += `${cut()}[${lists.length}]`;
          lists.push((list = []));
        }
        at++;
      } else if (char === '}' || char === ']') {
        at++;
        depth--;
        if (list && depth < LIST_DEPTH) {
          extend(list, cut());
          list = undefined;
        } else if (list && depth === LIST_DEPTH && unparsed.length + at - cutAt > SLICE_LENGTH) {
          extend(list, `${cut()}]`);
        }
      } else {
        filler.lastIndex = at;
        if (!filler.test(text)) break;
        at = filler.lastIndex;
      }
      if (at > pauseAt) {
        pauseAt = at + SLICE_LENGTH;
        yield (index + at / text.length) / pieces.length;
      }
    }
    unparsed = cut();
    openString = text.slice(at);
  }
  if (depth > 0 || openString) throw new BackupError('cutOff');
  // A byte order mark counts as white space.
  return restore(parse((outline + unparsed).trim()), lists);
}
