import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Hud, Panel } from '@components/ui/Panel'
import { SPACE } from '@constants/theme'
import { CameraButtons } from './CameraButtons'
import { CastFaces, StarActions } from './CastControls'
import { NextLineButton } from './NextLineButton'
import { useIsSmallPhone } from './useIsSmallPhone'
import type { LiveSet } from './useSet'

interface SetControlsProps {
  set: LiveSet
}

/** In portrait: the cameras, the cast and Next line, which share out the spare height. */
export function ControlStack({ set }: SetControlsProps): ReactElement {
  const isSmall = useIsSmallPhone()
  return (
    <>
      <CameraButtons set={set} style={styles.cameraRow} />
      <Panel style={styles.cast}>
        <View style={styles.faces}>
          <CastFaces set={set} size={isSmall ? 48 : 64} />
        </View>
        <StarActions set={set} size={isSmall ? 60 : 64} />
      </Panel>
      <NextLineButton director={set.director} shape="wide" />
    </>
  )
}

export function CameraColumn({ set }: SetControlsProps): ReactElement {
  return <CameraButtons set={set} style={styles.cameraColumn} />
}

/** In landscape, the faces and the actions share one bar along the bottom. */
export function CastBar({
  set,
  children,
}: SetControlsProps & { children?: ReactNode }): ReactElement {
  const isSmall = useIsSmallPhone()
  return (
    <Hud style={styles.bar}>
      <CastFaces set={set} size={52} />
      {children}
      <StarActions set={set} size={isSmall ? 54 : 64} />
    </Hud>
  )
}

const styles = StyleSheet.create({
  cameraRow: { height: 54, flexGrow: 1, maxHeight: 92 },
  cast: {
    flexGrow: 1,
    maxHeight: 216,
    justifyContent: 'space-evenly',
    gap: SPACE.s,
    padding: SPACE.xs,
    paddingBottom: SPACE.m,
  },
  faces: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  cameraColumn: {
    width: 96,
    height: '100%',
    maxHeight: 328,
    alignSelf: 'center',
    flexDirection: 'column',
  },
  bar: { height: 78, gap: SPACE.s },
})
