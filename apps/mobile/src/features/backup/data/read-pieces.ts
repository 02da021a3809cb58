/** A phone decodes a file natively, away from the screen's thread, so it comes in one piece. */
export const readPieces = async (file: Pick<Blob, 'text'>) => [await file.text()];
