import type { Frame } from '@config/types/frame'
import type { ReadAsset } from '@stage/assets/assetShelf'
import type { Detail, StageContents } from '@stage/contents'
import { createStage } from '@stage/createStage'
import type { StageHandle, StagePicture, ViewSize } from '@stage/types'
import type { StageRenderer } from './stageRenderer'
import { takeSnapshot } from './takeSnapshot'

/** How long the cast goes on breathing after the last touch, before drawing stops altogether. */
const IDLE_LIFE_MS = 10_000

/** A GL context. They come and go, while the stage and its models stay. */
interface Surface {
  renderer: StageRenderer
  requestFrame(): void
}

/** Joins a stage to whichever surface its view has at present. */
export interface LiveStage {
  handle: StageHandle
  /** Returns what detaches it again. */
  attach(surface: Surface): () => void
  load(contents: StageContents, detail: Detail): Promise<void>
  /** Returns true if this is the first picture with everything that was asked for loaded. */
  draw(picture: StagePicture, size: ViewSize): boolean
  isAwake(): boolean
  /** While it is paused, snapshots wait. */
  setPaused(isPaused: boolean): void
  /** While there is a reason, snapshots are refused with it. */
  setUnavailable(reason: string | null): void
  dispose(): void
}

export function createLiveStage(readAsset: ReadAsset): LiveStage {
  const stage = createStage(readAsset)
  const waitingSnapshots: (() => void)[] = []
  let surface: Surface | null = null
  let isPaused = false
  let unavailable: string | null = null
  let loading: Promise<void> | null = null
  let progress: 'loading' | 'loaded' | 'drawn' = 'loading'
  let shown: [StagePicture, ViewSize] | null = null
  let awakeUntilMs = 0

  function wake(): void {
    awakeUntilMs = performance.now() + IDLE_LIFE_MS
    surface?.requestFrame()
  }

  function releaseSnapshots(): void {
    while (waitingSnapshots.length > 0) waitingSnapshots.shift()?.()
  }

  async function snapshot(frame: Frame, width: number, height: number): Promise<Uint8Array> {
    while (unavailable || isPaused || !surface || progress === 'loading') {
      if (unavailable) throw new Error(`No snapshot can be taken: ${unavailable}.`)
      await new Promise<void>((resolve) => waitingSnapshots.push(resolve))
    }
    stage.show({ frame }, { width, height })
    const jpeg = takeSnapshot(surface.renderer, stage, { width, height })
    // Picking answers for what was shown last, which has to stay what the child sees.
    if (shown) stage.show(...shown)
    return jpeg
  }

  const { pick, project, pointOnLevel, pointFacing } = stage
  return {
    handle: { pick, project, pointOnLevel, pointFacing, wake, snapshot },
    attach(attached) {
      surface = attached
      wake()
      releaseSnapshots()
      return () => {
        if (surface === attached) surface = null
      }
    },
    async load(contents, detail) {
      progress = 'loading'
      const thisLoad = (loading = stage.load(contents, detail))
      await thisLoad
      if (loading !== thisLoad) return
      progress = 'loaded'
      wake()
      releaseSnapshots()
    },
    draw(picture, size) {
      shown = [picture, size]
      stage.show(picture, size)
      surface?.renderer.render(stage.scene, stage.camera)
      if (progress !== 'loaded') return false
      progress = 'drawn'
      return true
    },
    isAwake: () => performance.now() < awakeUntilMs,
    setPaused(next) {
      isPaused = next
      releaseSnapshots()
    },
    setUnavailable(reason) {
      unavailable = reason
      releaseSnapshots()
    },
    dispose() {
      this.setUnavailable('the view has closed')
      loading = null
      stage.dispose()
    },
  }
}
