import type { FilePath } from './files'

export interface Link {
  /** The secret that deletes the upload. It is no part of `url`. */
  id: string
  url: string
  expiresAt: string
}

export interface UploadOptions {
  /** Aborts the upload: the caller owns both Cancel and the time-out. */
  signal: AbortSignal
  onProgress(fraction: number): void
}

export interface Links {
  /** Rejects when it is aborted, refused or cut off. */
  upload(moviePath: FilePath, options: UploadOptions): Promise<Link>
  /** Resolves once the upload is gone, also if it was gone before. */
  remove(id: string): Promise<void>
}
