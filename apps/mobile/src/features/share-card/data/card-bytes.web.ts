import type { ShownCard } from './card-bytes';

/** A browser cannot photograph its own page, so the PNG that Skia drew is used as it is. */
export async function cardBytes({ uri }: ShownCard): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}
