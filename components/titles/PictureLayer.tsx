import { type ReactElement, type ReactNode, useState } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { MOVIE_SIZE } from '@config/movieFormat'

interface PictureLayerProps {
  /** `scale` turns the movie's pixels into layout pixels. */
  children(scale: number): ReactNode
  style?: StyleProp<ViewStyle>
}

/** Covers a 16:9 parent, and lets touches through. */
export function PictureLayer({ children, style }: PictureLayerProps): ReactElement {
  const [width, setWidth] = useState(0)
  return (
    <View
      testID="picture-layer"
      style={[StyleSheet.absoluteFill, styles.layer, style]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children(width / MOVIE_SIZE.width)}
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
})
