export interface SharedFile {
  name: string;
  mimeType: string;
  /** The text in pieces, so that a large file is never one string in memory. */
  chunks: readonly string[];
}

/** Nothing is read until `readText` or `readBytes` is called, so a file can be refused by its size. */
export interface PickedFile {
  /** Some Android providers give an opaque ID here, so tell a file’s format from its content. */
  name: string;
  sizeBytes: number;
  /** Decodes UTF-8. */
  readText(): Promise<string>;
  readBytes(): Promise<Uint8Array>;
  /** Call when finished: it removes the temporary copy that the picker may have made. */
  release(): void;
}

export interface FileService {
  /** Opens the share sheet and resolves when it closes. */
  shareFile(file: SharedFile): Promise<void>;
  /** Present where a shared file outlives the share sheet. Removes those copies now. */
  deleteSharedFiles?(): void;
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
