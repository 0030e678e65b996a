import { SOUND_EFFECTS } from '@config/catalog/soundEffects'
import type { CameraFrame, SpokenLine } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import type { Take } from '@config/types/performance'
import { slotAt } from '@modules/cameras/cuts'
import { screenPosition } from '@modules/cameras/projection'
import { noise } from '@modules/math/noise'
import { clamp, lerp, smoothstep } from '@modules/math/scalar'
import type { Engine } from '@modules/performance/engine'
import { type MovieTiming, movieTiming } from '@modules/titles/timing'
import {
  assetSource,
  type Bus,
  lineSource,
  MUSIC_GAIN,
  type SoundSource,
  sourceKey,
  trackSource,
} from './sources'
import { TROOPER_TAIL_MS } from './voiceFilters'

/** One sound of a movie. All its times are movie time. */
export interface SoundCue {
  bus: Bus
  source: SoundSource
  startMs: number
  /** Where it is cut off, if it lasts that long. */
  endMs: number
  loop: boolean
  gainAt(ms: number): number
  /** From -1, left, to 1. Only the movie asks, so live playback never pays for it. */
  panAt(ms: number): number
}

/** The hold outlasts the pause between two lines, so the music doesn't pump during a talk. */
const DIP = { gain: 0.35, attackMs: 120, holdMs: 600, releaseMs: 700 }
const CLOSING_FADE = { ms: 2000, maxShare: 0.25 }
/** A line may ring on for this long, unless the next one begins. */
const LINE_TAIL_MS = TROOPER_TAIL_MS + 200
// Under 1, so that nobody is lost to a listener with one earphone.
const STEREO_WIDTH = 0.6

// Live playback asks on every frame, and timing a crawl means counting its letters.
const timings = new WeakMap<Take, MovieTiming>()

function timingOf(take: Take): MovieTiming {
  const timing = timings.get(take) ?? movieTiming(take)
  timings.set(take, timing)
  return timing
}

function panOf(camera: CameraFrame, point: Vec3): number {
  return clamp(screenPosition(camera, point).x, -STEREO_WIDTH, STEREO_WIDTH)
}

function dipAt(lines: readonly SpokenLine[], actionMs: number, ms: number): number {
  let dip = 0
  for (const { startMs, endMs } of lines) {
    if (startMs >= Math.min(ms, actionMs)) break
    const releaseAt = Math.min(endMs, actionMs) + DIP.holdMs
    const attack = smoothstep(startMs, startMs + DIP.attackMs, ms)
    dip = Math.max(dip, attack * smoothstep(releaseAt + DIP.releaseMs, releaseAt, ms))
  }
  return lerp(1, DIP.gain, dip)
}

function musicCues(engine: Engine): SoundCue[] {
  const { trackId } = engine.take.scene
  if (!trackId) return []
  const { crawlMs, actionMs, totalMs } = timingOf(engine.take)
  const fadeFromMs = totalMs - Math.min(CLOSING_FADE.ms, totalMs * CLOSING_FADE.maxShare)
  const gainAt = (ms: number): number =>
    MUSIC_GAIN * dipAt(engine.lines(), actionMs, ms - crawlMs) * smoothstep(totalMs, fadeFromMs, ms)
  return [
    {
      bus: 'music',
      source: trackSource(trackId),
      startMs: 0,
      endMs: totalMs,
      loop: true,
      gainAt,
      panAt: () => 0,
    },
  ]
}

function speechCues(engine: Engine, fromMs: number, toMs: number): SoundCue[] {
  const { scene, locale } = engine.take
  const { crawlMs, actionMs, totalMs } = timingOf(engine.take)
  return engine.lines().flatMap((line, index, lines): SoundCue[] => {
    const startMs = crawlMs + line.startMs
    const ringsUntil = Math.min(line.endMs, actionMs) + LINE_TAIL_MS
    const endMs = Math.min(
      totalMs,
      crawlMs + Math.min(ringsUntil, lines[index + 1]?.startMs ?? Infinity)
    )
    if (line.startMs >= actionMs || startMs >= toMs || endMs <= Math.max(fromMs, startMs)) return []
    const cue = scene.cues.find(({ id }) => id === line.cueId)
    const source = cue && lineSource(scene, cue, locale)
    if (!source) return []
    const panAt = (ms: number): number => {
      const { camera, figures } = engine.frameAt(ms - crawlMs)
      const speaker = figures.find(({ id }) => id === line.placementId)
      return speaker ? panOf(camera, speaker) : 0
    }
    return [{ bus: 'speech', source, startMs, endMs, loop: false, gainAt: () => 1, panAt }]
  })
}

function effectCues(engine: Engine, fromMs: number, toMs: number): SoundCue[] {
  const { take } = engine
  const { crawlMs, actionMs, totalMs } = timingOf(take)
  const moments = engine.momentsBetween(fromMs - crawlMs, Math.min(toMs - crawlMs, actionMs))
  return moments.map((moment) => {
    const { audioPaths, durationMs, gain } = SOUND_EFFECTS.get(moment.kind)
    const figure = take.scene.placements.findIndex(({ id }) => id === moment.figureId)
    const variation = Math.floor(
      noise(take.seed + figure, Math.round(moment.at)) * audioPaths.length
    )
    const startMs = crawlMs + moment.at
    let pan: number | undefined
    return {
      bus: 'effects',
      source: assetSource(audioPaths[variation]),
      startMs,
      endMs: Math.min(totalMs, startMs + durationMs),
      loop: false,
      gainAt: () => gain,
      panAt: () => (pan ??= panOf(engine.cameraAt(moment.at, slotAt(take, moment.at)), moment)),
    }
  })
}

/**
 * What starts from `fromMs` up to, but not at, `toMs`, together with the music and the line that
 * are already under way. Play and the movie both sound exactly this.
 */
export function soundCues(engine: Engine, fromMs: number, toMs: number): SoundCue[] {
  if (fromMs >= timingOf(engine.take).totalMs) return []
  return [
    ...musicCues(engine),
    ...speechCues(engine, fromMs, toMs),
    ...effectCues(engine, fromMs, toMs),
  ]
}

/** Each sound that the whole movie needs, once. */
export function movieSources(engine: Engine): SoundSource[] {
  const cues = soundCues(engine, 0, Infinity)
  return [...new Map(cues.map(({ source }) => [sourceKey(source), source])).values()]
}
