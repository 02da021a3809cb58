const PIECE_BYTES = 1_000_000;

/** A file's text in pieces, because `file.text()` holds up the page while it decodes a long one. */
export async function readPieces(file: Blob): Promise<string[]> {
  const decoder = new TextDecoder();
  const pieces: string[] = [];
  for (let start = 0; start < file.size; start += PIECE_BYTES) {
    const end = start + PIECE_BYTES;
    const bytes = await file.slice(start, end).arrayBuffer();
    pieces.push(decoder.decode(bytes, { stream: end < file.size }));
  }
  return pieces;
}
