import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Backdrop } from '@components/ui/Backdrop'
import { Hud } from '@components/ui/Panel'
import { SafeArea } from '@components/ui/SafeArea'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { PICTURE_ASPECT } from '@modules/cameras/projection'
import { CastFaces, StarActions } from './CastControls'
import type { LiveSet } from './useSet'

interface SetLayoutProps {
  above?: ReactNode
  left?: ReactNode
  picture: ReactNode
  right?: ReactNode
  /** Everything below the picture. */
  children: ReactNode
}

/** The picture keeps its place in the tree, so turning the phone never interrupts it. */
export function SetLayout({ above, left, picture, right, children }: SetLayoutProps): ReactElement {
  const { width, isLandscape } = useLayout()
  return (
    <View style={styles.screen}>
      <Backdrop />
      <SafeArea gutter={SPACE.s} style={styles.content}>
        {above}
        <View
          style={[
            styles.row,
            isLandscape ? styles.filling : [styles.bleeding, { height: width / PICTURE_ASPECT }],
          ]}
        >
          {left}
          {picture}
          {right}
        </View>
        {children}
      </SafeArea>
    </View>
  )
}

interface CastBarProps {
  set: LiveSet
  children?: ReactNode
}

/** In landscape, the faces and the actions share one bar along the bottom. */
export function CastBar({ set, children }: CastBarProps): ReactElement {
  const isNarrow = useLayout().width < 700
  return (
    <Hud style={styles.bar}>
      <CastFaces set={set} size={52} />
      {children}
      <StarActions set={set} size={isNarrow ? 54 : 64} />
    </Hud>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { justifyContent: 'space-between', gap: SPACE.s },
  row: { flexDirection: 'row', gap: SPACE.s },
  filling: { flex: 1 },
  bleeding: { flexShrink: 1, marginHorizontal: -SPACE.s },
  bar: { height: 78, gap: SPACE.s },
})
