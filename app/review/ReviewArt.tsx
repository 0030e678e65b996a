import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Picture } from '@components/ui/Picture'
import { SPACE, TONES } from '@constants/theme'

const CHEER_ASPECT = 900 / 440
const CONFETTI_TONES = [TONES.brass, TONES.swing, TONES.walk, TONES.fly, TONES.fall]
/** Across and down, in hundredths of the room. */
const CONFETTI = [
  [5, 16],
  [17, 6],
  [33, 12],
  [62, 4],
  [93, 8],
  [97, 42],
  [3, 52],
  [58, 26],
  [29, 36],
  [44, 2],
]

/** The cast cheers from behind whatever stands below it. */
export function Cheer(): ReactElement {
  return (
    <View style={styles.room}>
      {CONFETTI.map(([left, top], index) => (
        <View
          key={index}
          style={[
            styles.confetti,
            index % 3 === 1 && styles.dot,
            {
              left: `${left}%`,
              top: `${top}%`,
              backgroundColor: CONFETTI_TONES[index % CONFETTI_TONES.length].fill[1],
              transform: [{ rotate: `${index * 47}deg` }],
            },
          ]}
        />
      ))}
      <View style={styles.fit}>
        <Picture path="pictures/cheer.png" style={styles.cast} />
      </View>
    </View>
  )
}

export function FlyingShip(): ReactElement {
  return <Picture path="pictures/ship.png" fit="contain" style={[styles.room, styles.ship]} />
}

const styles = StyleSheet.create({
  room: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    overflow: 'hidden',
  },
  fit: {
    height: '100%',
    maxWidth: '100%',
    aspectRatio: CHEER_ASPECT,
    justifyContent: 'flex-end',
    marginTop: 'auto',
  },
  cast: { width: '100%', aspectRatio: CHEER_ASPECT },
  confetti: { position: 'absolute', width: 11, height: 6, borderRadius: 2 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  ship: { right: '40%', bottom: SPACE.s },
})
