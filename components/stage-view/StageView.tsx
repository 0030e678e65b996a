import './defineWhatThreeNeeds'
import { useIsFocused } from '@react-navigation/native'
import {
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import {
  type LayoutChangeEvent,
  PixelRatio,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'
import type { Scene } from '@config/types/scene'
import { useServices } from '@context/ServicesContext'
import { useIsActive } from '@hooks/useIsForeground'
import { useLayout } from '@hooks/useLayout'
import type { StageHandle, StagePicture, ViewSize } from '@stage/types'
import { Waiting } from '../Waiting'
import { FrameLoop } from './FrameLoop'
import { createLiveStage } from './liveStage'
import { pixelRatioFor } from './quality'
import { StageCanvas } from './StageCanvas'
import { StageFailure, StageLoading } from './StageStatus'
import { useDetail } from './useDetail'
import { useStageContents } from './useStageContents'

interface StageViewProps {
  ref?: Ref<StageHandle>
  /** Says which world and models to load. A new object wakes the view. */
  scene: Scene
  /** Called once for each frame that is drawn. */
  picture: () => StagePicture
  /** Draws without pause. Otherwise it draws only for a while after being woken. */
  playing: boolean
  onDrawn?: (picture: StagePicture) => void
  /** Called whenever all that the scene uses has loaded and been drawn. */
  onReady?: () => void
  style?: StyleProp<ViewStyle>
}

/** The live stage. It takes no touches: ask its handle what lies under a gesture. */
export function StageView({
  ref,
  scene,
  picture,
  playing,
  onDrawn,
  onReady,
  style,
}: StageViewProps): ReactElement {
  const { assets } = useServices()
  const { scale: rootScale } = useLayout()
  const isFocused = useIsFocused()
  const isActive = useIsActive()
  const live = useMemo(() => createLiveStage((path) => assets.read(path)), [assets])
  const [size, setSize] = useState<ViewSize | null>(null)
  const { detail, lighten } = useDetail()
  const [attempt, setAttempt] = useState(0)
  const [hasCrashed, setHasCrashed] = useState(false)
  const loadStatus = useStageContents(live, scene, detail, attempt)
  const status = hasCrashed ? 'failed' : loadStatus

  useImperativeHandle(ref, () => live.handle, [live])
  useEffect(() => () => live.dispose(), [live])
  useEffect(() => live.handle.wake(), [live, scene, size])
  // iOS runs no GL work unless the app is active, and a call that waits for it freezes JavaScript.
  useEffect(() => live.setPaused(!isActive), [live, isActive])
  useEffect(
    () => live.setUnavailable(status === 'failed' ? 'the stage failed to load' : null),
    [live, status]
  )

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout
    if (width > 0 && height > 0) setSize({ width, height })
  }

  const draw = (drawnSize: ViewSize): void => {
    const drawn = picture()
    if (live.draw(drawn, drawnSize)) onReady?.()
    onDrawn?.(drawn)
  }

  const handleRetry = (): void => {
    setHasCrashed(false)
    setAttempt(attempt + 1)
  }

  if (status === 'failed') {
    return (
      <View style={[styles.failed, style]} onLayout={handleLayout}>
        <StageFailure onRetry={handleRetry} />
      </View>
    )
  }

  const isShowing = isFocused && isActive && status !== 'loading' && size !== null
  return (
    <View style={[styles.view, style]} onLayout={handleLayout} testID="stage-view">
      <ErrorBoundary fallback={null} onError={() => setHasCrashed(true)}>
        <StageCanvas
          detail={detail}
          pixelRatio={pixelRatioFor(detail, PixelRatio.get()) * rootScale}
        >
          <FrameLoop
            live={live}
            playing={playing}
            onFrame={isShowing ? () => draw(size) : null}
            onSlow={lighten}
          />
        </StageCanvas>
      </ErrorBoundary>
      {status === 'loading' && <StageLoading worldId={scene.worldId} />}
      {status === 'adding' && !playing && <Waiting />}
    </View>
  )
}

const styles = StyleSheet.create({
  view: { overflow: 'hidden' },
  // Raised, because screens lay their gestures over the stage, which would swallow Retry.
  failed: { zIndex: 1, pointerEvents: 'box-none', alignItems: 'center', justifyContent: 'center' },
})
