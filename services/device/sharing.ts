import { setStringAsync } from 'expo-clipboard'
import { shareAsync } from 'expo-sharing'
import { Platform, Share } from 'react-native'
import { sharedCopyFolder } from '@modules/storage/paths'
import { movieFileName } from '@modules/text/movieFileName'
import type { Files } from '../files'
import type { Sharing } from '../sharing'

/** The app has no access to Photos, and iOS can end such an app when Save Video is chosen. */
const WITHOUT_PHOTOS = { excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'] }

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
      if (Platform.OS === 'ios') await Share.share({ url: uri }, WITHOUT_PHOTOS)
      else await shareAsync(uri, { mimeType: 'video/mp4', dialogTitle: title })
    },
    copyText: (text) => setStringAsync(text),
  }
}
