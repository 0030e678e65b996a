import { render, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import { makeMutable } from 'react-native-reanimated'
import { layOutRoll } from '@modules/titles/roll'
import { RollTrack } from '../RollTrack'

test('the first line stands as far above the end of the track as the head has come', () => {
  const roll = layOutRoll(
    { credits: [{ role: '', name: 'Comet' }], creditsEnabled: true },
    'credits'
  )
  render(<RollTrack roll={roll} head={makeMutable(200)} scale={0.5} />)
  const [track] = screen.toJSON().children
  const [{ translateY }] = StyleSheet.flatten(track.children[0].props.style).transform
  expect(StyleSheet.flatten(track.props.style).height - translateY).toBe(100)
})
