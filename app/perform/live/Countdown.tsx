import { type ReactElement, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { Fill } from '@components/ui/Fill'
import { Text } from '@components/ui/Text'
import { COLORS } from '@constants/theme'
import { useSound } from '@context/SoundContext'
import { useHaptics } from '@hooks/useHaptics'
import type { Director } from '@modules/directing/director'
import { COUNTDOWN_MS } from '@modules/directing/shoot'
import { useDirected } from './useDirected'

const SIZE = 132

interface CountdownProps {
  director: Director
}

export function Countdown({ director }: CountdownProps): ReactElement {
  const sound = useSound()
  const vibrate = useHaptics()
  const count = useDirected(director, () => Math.ceil((COUNTDOWN_MS - director.phaseMs()) / 1000))

  useEffect(() => {
    sound.playEffect('countdown')
    vibrate('impact')
  }, [count, sound, vibrate])

  useEffect(
    () => () => {
      if (director.movieMs() !== null) sound.playEffect('go')
    },
    [director, sound]
  )

  return (
    <View style={styles.shade}>
      <View style={styles.disc}>
        <Fill tone="brass" radius={SIZE / 2} glowing />
        <Text role="timer" type="display" color="ink" style={styles.count}>
          {count}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: `${COLORS.ink}66`,
  },
  disc: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  count: { fontSize: 84, lineHeight: 100, paddingHorizontal: 12 },
})
