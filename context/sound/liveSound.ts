import { SOUND_EFFECTS } from '@config/catalog/soundEffects'
import { TRACKS } from '@config/catalog/tracks'
import type { Take } from '@config/types/performance'
import type { Engine } from '@modules/performance/engine'
import { type SoundCue, soundCues } from '@modules/sound/cues'
import { lineSource, type SoundSource, sourceKey, trackSource } from '@modules/sound/sources'
import type { LoadedSound } from '@services/speaker'
import type { SoundDesk, Sounding } from './soundDesk'

export interface LiveSound {
  /** Loads what a take may sound. It never rejects: what can't be loaded stays silent. */
  prepare(take: Take): Promise<void>
  /** Call on every frame. After `stop` or a jump, it picks up the music and a line midway. */
  playTo(engine: Engine, movieMs: number): void
  stop(): void
  /** Stops, and unloads what was prepared. */
  release(): void
}

/** Up to this late, a sound still plays from its beginning. A later effect is left out. */
const LATE_MS = 250
/** When movie time and real time differ by more than this between two frames, it was a jump. */
const JUMP_MS = 500

function sourcesOf({ scene, locale }: Take): SoundSource[] {
  const lines = scene.cues.flatMap((cue) => lineSource(scene, cue, locale) ?? [])
  return scene.trackId ? [trackSource(scene.trackId), ...lines] : lines
}

export function createLiveSound(desk: SoundDesk): LiveSound {
  const effects = new Map<string, LoadedSound | null>()
  /** The music and the line that sound now, by source and start. */
  const held = new Map<string, Sounding>()
  let prepared = new Map<string, LoadedSound | null>()
  let last: { movieMs: number; realMs: number } | null = null

  function stop(): void {
    held.forEach((sounding) => sounding.stop())
    last = null
  }

  function release(): void {
    stop()
    prepared.forEach((sound) => sound?.release())
    prepared = new Map()
  }

  // One at a time, so that filtering thirty clips takes no more of a frame than filtering one.
  async function loadInTurn(sources: SoundSource[]): Promise<void> {
    const sounds = prepared
    for (const source of sources) {
      if (sounds.has(sourceKey(source))) continue
      const sound = await desk.load(source)
      if (sounds !== prepared) return sound?.release()
      sounds.set(sourceKey(source), sound)
    }
  }

  function begin(
    cue: SoundCue,
    movieMs: number,
    offsetMs: number,
    onStop?: () => void
  ): Sounding | null {
    const { bus, loop, source, endMs } = cue
    const sound = (bus === 'effects' ? effects : prepared).get(sourceKey(source))
    if (!sound) return null
    return desk.start(sound, {
      bus,
      loop,
      offsetMs,
      onStop,
      gain: cue.gainAt(movieMs),
      durationMs: endMs - movieMs,
    })
  }

  function playTo(engine: Engine, exactMs: number): void {
    // Events have whole times, so one logged just after this frame still falls in the next window.
    const movieMs = Math.floor(exactMs)
    const realMs = performance.now()
    if (last && Math.abs(movieMs - last.movieMs - (realMs - last.realMs)) > JUMP_MS) stop()
    const fromMs = last ? Math.max(last.movieMs, movieMs - LATE_MS) : movieMs
    last = { movieMs, realMs }

    const over = new Map(held)
    for (const cue of soundCues(engine, fromMs, movieMs)) {
      const id = `${sourceKey(cue.source)}@${cue.startMs}`
      if (cue.bus === 'effects') begin(cue, movieMs, 0)
      else if (cue.endMs < movieMs) continue
      else if (over.delete(id)) held.get(id)?.setGain(cue.gainAt(movieMs))
      else {
        const { trackId } = engine.take.scene
        const ageMs = cue.startMs >= fromMs ? 0 : movieMs - cue.startMs
        const offsetMs = cue.loop && trackId ? ageMs % TRACKS.get(trackId).durationMs : ageMs
        const sounding = begin(cue, movieMs, offsetMs, () => held.delete(id))
        if (sounding) held.set(id, sounding)
      }
    }
    over.forEach((sounding) => sounding.stop())
  }

  return {
    async prepare(take) {
      release()
      const effectPaths = SOUND_EFFECTS.all.flatMap(({ audioPaths }) => audioPaths)
      await Promise.all([
        loadInTurn(sourcesOf(take)),
        ...effectPaths.map(async (path) => effects.set(path, await desk.loadEffect(path))),
      ])
    },
    playTo,
    stop,
    release,
  }
}
