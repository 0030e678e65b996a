import type { FilePath } from './files'

export interface Sharing {
  /** Offers a movie to other apps, named after `title`. Closing the sheet is no error. */
  shareMovie(path: FilePath, title: string): Promise<void>
  /** Resolves to whether the text reached the clipboard. */
  copyText(text: string): Promise<boolean>
}
