import { setStringAsync } from 'expo-clipboard'
import { movieFileName } from '@modules/text/movieFileName'
import type { Files } from '../files'
import type { Sharing } from '../sharing'

const DOWNLOAD_GRACE_MS = 60_000

function download(movie: File): void {
  const href = URL.createObjectURL(movie)
  Object.assign(document.createElement('a'), { href, download: movie.name }).click()
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS)
}

export function createSharing(files: Files): Sharing {
  return {
    async shareMovie(path, title) {
      const bytes = (await files.read(path)) as Uint8Array<ArrayBuffer>
      const movie = new File([bytes], movieFileName(title), { type: 'video/mp4' })
      if (!navigator.canShare?.({ files: [movie] })) return download(movie)
      await navigator.share({ files: [movie], title }).catch((error: Error) => {
        if (error.name !== 'AbortError') download(movie)
      })
    },
    copyText: (text) => setStringAsync(text).catch(() => false),
  }
}
