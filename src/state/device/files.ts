interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface TextFile {
  name: `${string}.${'csv' | 'gpx'}`;
  mimeType: string;
  text: string;
}

export interface FileService {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves to a part for a multipart upload, or to null if the user cancels. */
  pickImage(): Promise<Blob | null>;
  shareTextFile(file: TextFile): Promise<void>;
  /** Renders `html` on A4 landscape pages and opens the share sheet. */
  sharePdf(document: { name: `${string}.pdf`; html: string }): Promise<void>;
  /** Deletes the app's own copies of the files that were picked or shared. */
  deleteCachedFiles(): Promise<void>;
}
