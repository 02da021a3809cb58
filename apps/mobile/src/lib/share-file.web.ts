import { fileTypes, type FileType, type OutgoingFile } from './outgoing-file';

/** Time for the browser to ask where to save, before the file's memory is released. */
const KEEP_FILE_MS = 60_000;

export function startFile(stem: string, type: FileType): OutgoingFile {
  const name = `${stem}.${type}`;
  const pieces: Blob[] = [];
  return {
    name,
    append: (piece) => pieces.push(new Blob([piece])),
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(pieces, { type: fileTypes[type].mimeType }));
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), KEEP_FILE_MS);
    },
  };
}
