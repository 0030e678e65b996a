import { fromByteArray } from 'base64-js'
import { type RefObject, useEffect, useState } from 'react'
import { CAMERA_SLOTS, type CameraSlot } from '@config/types/scene'
import type { Engine } from '@modules/performance/engine'
import type { StageHandle } from '@stage/types'

const STILL = { width: 288, height: 162 }
/** A run of edits is photographed once, when it pauses. */
const SETTLE_MS = 250

export type CameraStills = Partial<Record<CameraSlot, string>>

/** What each camera sees as the action starts, as image uris. With no engine, the last stills stay. */
export function useCameraStills(
  stage: RefObject<StageHandle | null>,
  engine: Engine | null
): CameraStills {
  const [stills, setStills] = useState<CameraStills>({})

  useEffect(() => {
    if (!engine) return undefined
    let isWanted = true
    const timer = setTimeout(async () => {
      const frame = engine.frameAt(0)
      for (const slot of CAMERA_SLOTS) {
        const view = { ...frame, cameraSlot: slot, camera: engine.cameraAt(0, slot) }
        // A view that can't be photographed says so itself, and the old still stays.
        const jpeg = await stage.current
          ?.snapshot(view, STILL.width, STILL.height)
          .catch(() => null)
        if (!isWanted || !jpeg) return
        setStills((others) => ({
          ...others,
          [slot]: `data:image/jpeg;base64,${fromByteArray(jpeg)}`,
        }))
      }
    }, SETTLE_MS)
    return () => {
      isWanted = false
      clearTimeout(timer)
    }
  }, [stage, engine])

  return stills
}
