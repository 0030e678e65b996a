import type { ReactElement, ReactNode } from 'react'
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { ASSET_MODULES } from '@assets/registry'
import type { AssetPath } from '@config/types/content'

interface PictureProps {
  /** A bundled picture. It also stands in while there is no `uri`. */
  path?: AssetPath
  uri?: string | null
  fit?: 'cover' | 'contain'
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** Decoration: whatever holds it carries the accessible name. */
export function Picture({ path, uri, fit = 'cover', style, children }: PictureProps): ReactElement {
  const source = uri ? { uri } : path && ASSET_MODULES[path]
  return (
    <View style={[styles.frame, style]}>
      {source ? (
        // On phones a percentage leaves out the parent's padding, so the image has a parent with none.
        <View style={StyleSheet.absoluteFill}>
          <Image aria-hidden source={source} resizeMode={fit} style={styles.image} />
        </View>
      ) : null}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
})
