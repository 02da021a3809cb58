export const fileTypes = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
} as const;

export type FileType = keyof typeof fileTypes;

/** A file on its way out of the app. It is written in pieces, so that no write holds up a tap. */
export type OutgoingFile = {
  /** With its extension. */
  name: string;
  append(piece: string | Uint8Array<ArrayBuffer>): void;
  /** Opens the share sheet on a phone, and downloads in a browser. */
  share(): Promise<void>;
};
