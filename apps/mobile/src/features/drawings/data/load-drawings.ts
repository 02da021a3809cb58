import * as drawings from '../skia';

export type Drawings = typeof drawings;

/** Phones have Skia built in. */
export const loadDrawings = async (): Promise<Drawings> => drawings;
