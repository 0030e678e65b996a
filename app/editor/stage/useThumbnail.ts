import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { DETACHES_COVERED_SCREENS } from '@app/navigation/ScreenShell'
import { WORLDS } from '@config/catalog/worlds'
import type { Frame } from '@config/types/frame'
import type { Camera, Scene } from '@config/types/scene'
import { useIsForeground } from '@hooks/useIsForeground'
import { useAppDispatch } from '@hooks/useStore'
import type { StageHandle } from '@stage/types'
import { flushSaves } from '@state/workflows/saving'
import { saveThumbnail } from '@state/workflows/scenes'
import { marksEngine } from './tryOut'

const THUMBNAIL = { width: 480, height: 270 }
const SETTLE_MS = 1500

/** The whole cast, close and from the front, wherever the scene's own cameras point. */
function groupPhoto(scene: Scene): Frame {
  const [front] = WORLDS.get(scene.worldId).cameraDefaults
  const cameras = scene.cameras.map((camera): Camera => ({
    ...camera,
    ...front,
    shot: 'close',
    targetPlacementId: null,
  }))
  return marksEngine({ ...scene, cameras }).frameAt(0)
}

/**
 * Photographs the scene for Home when its marks have settled, and on the way out. While a newly
 * placed model is loading, the way out waits for the photograph.
 */
export function useThumbnail(scene: Scene, view: StageHandle | null, isLoading: boolean): void {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const { placements } = scene
  const pictured = useRef(scene.thumbnailPath ? placements : null)
  const latest = useRef(Promise.resolve())
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null)

  async function takeAndSave(stage: StageHandle): Promise<void> {
    pictured.current = placements
    const { width, height } = THUMBNAIL
    const jpeg = await stage.snapshot(groupPhoto(scene), width, height).catch(() => null)
    if (pictured.current !== placements) return
    if (jpeg) {
      await dispatch(saveThumbnail(scene.id, jpeg))
      await dispatch(flushSaves())
    } else pictured.current = null
  }

  const photograph = useEffectEvent(() => {
    if (view && pictured.current !== placements) latest.current = takeAndSave(view)
    return latest.current
  })

  useEffect(() => {
    if (!isFocused || !isForeground) return undefined
    const timer = setTimeout(() => photograph(), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [placements, isFocused, isForeground])

  // Android ends a covered screen's GL context, so the way out from under it would be too late.
  useEffect(() => {
    if (!isFocused && DETACHES_COVERED_SCREENS) void photograph()
  }, [isFocused])

  useEffect(() => navigation.addListener('beforeRemove', () => photograph()), [navigation])

  usePreventRemove(isLoading || wayOut !== null, ({ data }) => setWayOut(wayOut ?? data.action))
  useEffect(() => {
    if (!wayOut) return
    void photograph().finally(() => {
      navigation.dispatch(wayOut)
      // It leads nowhere if another screen has opened meanwhile, and the next Back must still work.
      setWayOut(null)
    })
  }, [navigation, wayOut])
}
