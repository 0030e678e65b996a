import { setStringAsync } from 'expo-clipboard'
import { shareAsync } from 'expo-sharing'
import { sharedCopyFolder } from '@modules/storage/paths'
import { movieFileName } from '@modules/text/movieFileName'
import type { Files } from '../files'
import type { Sharing } from '../sharing'

export function createSharing(files: Files): Sharing {
  return {
    async shareMovie(path, title) {
      // The named copy must outlive the sheet, since Android apps read it later. Beside the movie,
      // it goes with the movie or with the next launch's sweep.
      const folder = sharedCopyFolder(path)
      const copy = `${folder}/${movieFileName(title)}`
      await files.remove(folder)
      await files.copy(path, copy)
      const { uri } = await files.uri(copy)
      await shareAsync(uri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4', dialogTitle: title })
    },
    copyText: (text) => setStringAsync(text),
  }
}
