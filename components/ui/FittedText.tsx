import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, type TextProps } from './Text'

const ROOMY = 600

/** One centred line that shrinks to its parent's width, so a control's label is never cut. */
export function FittedText({ style, ...props }: TextProps): ReactElement {
  const [room, setRoom] = useState(0)
  const [needed, setNeeded] = useState(0)
  const scale = room > 0 && needed > room ? room / needed : 1
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <View style={styles.roomy}>
        <Text
          {...props}
          onLayout={({ nativeEvent }) => setNeeded(nativeEvent.layout.width)}
          style={[styles.text, style, { transform: [{ scale }] }]}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // A zero width with a full minimum fills the parent without ever widening it.
  room: { width: 0, minWidth: '100%', alignItems: 'center', overflow: 'hidden' },
  roomy: { width: ROOMY, alignItems: 'center' },
  text: { paddingHorizontal: 1 },
})
