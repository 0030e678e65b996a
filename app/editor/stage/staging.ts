import type { Action } from '@config/types/content'
import type { FigureFrame, Frame } from '@config/types/frame'
import type { Scene } from '@config/types/scene'
import type { LiveSound } from '@context/sound/liveSound'
import {
  clampOrbit,
  easeOrbit,
  type Orbit,
  orbitCamera,
  STAGING_ORBIT,
} from '@modules/cameras/orbit'
import { smoothstep } from '@modules/math/scalar'
import type { Engine } from '@modules/performance/engine'
import { loudnessAt } from '@modules/sound/envelope'
import type { StageHandle } from '@stage/types'
import type { Speech } from '../EditorContext'
import { marksEngine, startTryOut, type TryOut } from './tryOut'

const ORBIT_LAG_MS = 90
const TALK_EASE_MS = 250

/** What a drag would do if it ended now. */
export interface Draft {
  edit(scene: Scene): Scene
  /** Who stands in the ring meanwhile, and is selected afterwards. */
  ringedId?: string
}

/** All that changes on the Editor's stage from frame to frame, and so stays out of React and Redux. */
export interface Staging {
  setView(view: StageHandle | null): void
  setScene(scene: Scene): void
  draft(): Draft | null
  setDraft(draft: Draft | null): void
  /** The scene on its marks, with the draft applied. */
  marks(): Engine
  orbit(): Orbit
  /** The view glides there. */
  setOrbit(orbit: Orbit): void
  setSpeech(speech: Speech | null): void
  act(placementId: string, action: Action): void
  nextFrame(aspect: number): Frame
  /** Calls back after each frame is drawn, until the returned function is called. */
  watch(watcher: (marks: Frame) => void): () => void
  reportDrawn(): void
}

export function createStaging(first: Scene, sound: LiveSound): Staging {
  const watchers = new Set<(marks: Frame) => void>()
  const openedMs = performance.now()
  let view: StageHandle | null = null
  let scene = first
  let draft: Draft | null = null
  let rest: { engine: Engine; frame: Frame } | null = null
  let tryOut: TryOut | null = null
  let speech: (Speech & { startMs: number }) | null = null
  let goal = STAGING_ORBIT
  let orbit = goal
  let lastMs = openedMs

  // A finger reports more often than the stage draws, so this waits until it is asked.
  function atRest(): { engine: Engine; frame: Frame } {
    if (rest) return rest
    const engine = marksEngine(draft ? draft.edit(scene) : scene)
    return (rest = { engine, frame: engine.frameAt(0) })
  }

  function restage(): void {
    rest = tryOut = null
    view?.wake()
  }

  function speaking(figure: FigureFrame, nowMs: number): FigureFrame {
    if (speech?.placementId !== figure.id) return figure
    const ageMs = nowMs - speech.startMs
    const talk = smoothstep(0, TALK_EASE_MS, Math.min(ageMs, speech.durationMs - ageMs))
    return { ...figure, talk, mouth: loudnessAt(speech.envelope, ageMs) }
  }

  return {
    setView(next) {
      view = next
    },
    setScene(next) {
      // A saved thumbnail or a new title is no reason to cut an action short.
      const looksAlike = next.placements === scene.placements && next.cameras === scene.cameras
      scene = next
      if (!looksAlike) restage()
    },
    draft: () => draft,
    setDraft(next) {
      draft = next
      restage()
    },
    marks: () => atRest().engine,
    orbit: () => goal,
    setOrbit(next) {
      goal = clampOrbit(next)
      view?.wake()
    },
    setSpeech(next) {
      speech = next && { ...next, startMs: performance.now() }
      view?.wake()
    },
    act(placementId, action) {
      const nowMs = performance.now()
      if (!tryOut || nowMs - tryOut.startMs > tryOut.engine.take.performance.durationMs) {
        tryOut = startTryOut(scene, nowMs)
        sound.stop()
        sound.playTo(tryOut.engine, 0)
      }
      tryOut.act(placementId, action, nowMs)
      view?.wake()
    },
    nextFrame(aspect) {
      const nowMs = performance.now()
      orbit = easeOrbit(orbit, goal, 1 - Math.exp((lastMs - nowMs) / ORBIT_LAG_MS))
      lastMs = nowMs
      const acted = tryOut?.frameAt(nowMs)
      if (tryOut && acted) sound.playTo(tryOut.engine, nowMs - tryOut.startMs)
      const frame = acted ?? atRest().frame
      return {
        ...frame,
        timeMs: nowMs - openedMs,
        figures: frame.figures.map((figure) => speaking(figure, nowMs)),
        camera: orbitCamera(orbit, aspect),
      }
    },
    watch(watcher) {
      watchers.add(watcher)
      view?.wake()
      return () => watchers.delete(watcher)
    },
    reportDrawn: () => watchers.forEach((watcher) => watcher(atRest().frame)),
  }
}
