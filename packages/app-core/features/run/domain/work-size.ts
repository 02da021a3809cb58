export type Box = { width: number; height: number };

/** A line of the work list: a movement, or a smaller note on what is to come. */
export type WorkLine = { text: string; isNote: boolean };

/** Inter Bold, in ems, with a little to spare. */
export const WORK_EM = { glyph: 0.58, line: 1.25, gap: 0.2, sideGap: 1, note: 0.66 };

/** Below the smallest size the list scrolls instead. */
const SIZES = [48, 44, 40, 36, 32, 29, 26, 24, 22, 20, 18];
const SMALLEST = 16;

/** Above this, smaller type reads better than a load that has wrapped away from its movement. */
const LARGEST_WRAPPED_LOAD = 22;

export const sizeOfLine = ({ isNote }: WorkLine, fontSize: number): number =>
  isNote ? Math.max(12, fontSize * WORK_EM.note) : fontSize;

/** How many rows the pieces take, set one after another. One that is too wide never fits. */
function rowsOf(widths: number[], gap: number, rowWidth: number): number {
  let rows = 0;
  let room = 0;
  for (const width of widths) {
    if (width > rowWidth) return Infinity;
    const wraps = width > room;
    if (wraps) rows += 1;
    room = (wraps ? rowWidth : room) - width - gap;
  }
  return rows;
}

const widthOf = (text: string, size: number) => text.length * size * WORK_EM.glyph;

function stackedHeight(lines: WorkLine[], fontSize: number, width: number): number {
  return lines.reduce((height, line) => {
    const size = sizeOfLine(line, fontSize);
    const words = line.text.split(' ').map((word) => widthOf(word, size));
    const rows = rowsOf(words, widthOf(' ', size) / 2, width);
    const partsLoad = rows > 1 && !line.isNote && line.text.includes(' · ');
    if (partsLoad && size > LARGEST_WRAPPED_LOAD) return Infinity;
    return height + rows * size * WORK_EM.line + fontSize * WORK_EM.gap;
  }, 0);
}

function inlineHeight(lines: WorkLine[], fontSize: number, width: number): number {
  const widths = lines.map((line) => widthOf(line.text, sizeOfLine(line, fontSize)));
  return rowsOf(widths, fontSize * WORK_EM.sideGap, width) * fontSize * WORK_EM.line;
}

/** The largest type in which the whole list fits its box, reckoned without laying it out. */
export function workFontSize(lines: WorkLine[], { width, height }: Box, inline = false): number {
  const heightAt = inline ? inlineHeight : stackedHeight;
  return SIZES.find((size) => heightAt(lines, size, width) <= height) ?? SMALLEST;
}
