import { shareAsync } from 'expo-sharing'
import { Platform, Share } from 'react-native'
import { createMemoryFiles } from '@test/stand-ins/memoryFiles'
import { createSharing } from '../sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

test('a movie is shared under its title, and on iOS with no Save Video', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  const files = createMemoryFiles()
  await files.write('movies/one/movie.mp4', Uint8Array.of(1, 2, 3))
  await createSharing(files).shareMovie('movies/one/movie.mp4', 'Duel')

  const url = expect.stringMatching(/\/Duel\.mp4$/)
  expect([...share.mock.calls, ...jest.mocked(shareAsync).mock.calls]).toEqual([
    Platform.OS === 'ios'
      ? [{ url }, { excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'] }]
      : [url, expect.objectContaining({ mimeType: 'video/mp4' })],
  ])
})
