/** A path below the app's document folder, with forward slashes: `scenes/<id>/clips/<id>.wav`. */
export type FilePath = string

/** Any write rejects with this when the device has no room for it. */
export class StorageFullError extends Error {
  override name = 'StorageFullError'
}

/** Writes a large file in pieces. Nothing appears at its path until `finish`. */
export interface FileWriter {
  /** A position may lie before earlier writes. */
  write(bytes: Uint8Array, position: number): Promise<void>
  finish(): Promise<void>
  /** Removes what was written. Safe to call at any time, and more than once. */
  abort(): Promise<void>
}

/** An address that images and players can open. */
export interface FileUri {
  uri: string
  release(): void
}

export interface Files {
  /** Rejects if the file is missing. */
  read(path: FilePath): Promise<Uint8Array>
  /** Makes the folders it needs. A failed write leaves the earlier file as it was. */
  write(path: FilePath, bytes: Uint8Array): Promise<void>
  openWriter(path: FilePath): Promise<FileWriter>
  copy(from: FilePath, to: FilePath): Promise<void>
  /** In bytes, or null if the file is missing. */
  size(path: FilePath): Promise<number | null>
  /** Removes a file, or a folder with all that it holds. A missing path is no error. */
  remove(path: FilePath): Promise<void>
  /** Every file below a folder, at any depth. */
  list(folder: FilePath): Promise<FilePath[]>
  /** Rejects if the file is missing. */
  uri(path: FilePath): Promise<FileUri>
  freeBytes(): Promise<number>
}
