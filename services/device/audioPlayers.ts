import { type AudioPlayer, createAudioPlayer } from 'expo-audio'
import type { Playback, PlayOptions } from '../speaker'
import { restorePlaybackMode } from './audioMode'

/** A bundled asset's module id, or a file's address. */
export type PlayerSource = number | string

/** Android stalls at about forty players. */
const EFFECT_PLAYERS = 8
// Without this, iOS shuts the audio session after each sound and stutters as it reopens.
const PLAYER_OPTIONS = { keepAudioSessionActive: true }

const DROPPED: Playback = { setVolume() {}, stop() {} }

/** iOS refuses to play during a call. The scene then runs on in silence. */
function stayQuiet(): void {}

/** A paused player that was playing as the app left would start again by itself on its return. */
function dispose(player: AudioPlayer): void {
  player.pause()
  player.remove()
  player.release()
}

function whenLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve) => {
    if (player.isLoaded) return resolve()
    const updates = player.addListener('playbackStatusUpdate', ({ isLoaded }) => {
      if (!isLoaded) return
      updates.remove()
      resolve()
    })
  })
}

/** Music and speech each get a player of their own, which no effect can take. */
export function playAlone(source: PlayerSource, { volume, offsetMs, loop }: PlayOptions): Playback {
  let player: AudioPlayer | null = createAudioPlayer(source, PLAYER_OPTIONS)
  player.volume = volume
  player.loop = loop

  const begin = async (): Promise<void> => {
    // The video player sets a mode of its own, which ignores the silent switch.
    await restorePlaybackMode()
    if (player && offsetMs > 0) {
      await whenLoaded(player)
      // With no tolerances given, iOS may land anywhere.
      await player?.seekTo(offsetMs / 1000, 0, 0)
    }
    player?.play()
  }
  begin().catch(stayQuiet)

  return {
    setVolume(next) {
      if (player) player.volume = next
    },
    stop() {
      if (player) dispose(player)
      player = null
    },
  }
}

interface Turn {
  player: AudioPlayer
  source: PlayerSource
  volume: number
  endsAt: number
}

export interface EffectPool {
  play(source: PlayerSource, options: PlayOptions): Playback
  empty(): void
}

export function createEffectPool(): EffectPool {
  /** Each player's latest sound, oldest first. */
  const turns = new Set<Turn>()

  /** An idle player, or else the oldest one that plays nothing louder. */
  function leastMissed(volume: number): Turn | undefined {
    const all = [...turns]
    return (
      all.find(({ endsAt }) => endsAt <= performance.now()) ??
      all.find((turn) => turn.volume <= volume)
    )
  }

  return {
    play(source, { volume, durationMs }) {
      const isFull = turns.size >= EFFECT_PLAYERS
      const ready = [...turns].find(
        (turn) => turn.source === source && turn.endsAt <= performance.now()
      )
      const earlier = ready ?? (isFull ? leastMissed(volume) : undefined)
      if (isFull && !earlier) return DROPPED

      const player = earlier?.player ?? createAudioPlayer(source, PLAYER_OPTIONS)
      const turn = { player, source, volume, endsAt: performance.now() + durationMs }
      if (earlier) turns.delete(earlier)
      turns.add(turn)

      const begin = async (): Promise<void> => {
        if (earlier) player.pause()
        player.volume = volume
        // A player that has finished stays at its end.
        if (earlier?.source === source) await player.seekTo(0, 0, 0)
        else if (earlier) player.replace(source)
        if (turns.has(turn) && turn.endsAt > 0) player.play()
      }
      begin().catch(stayQuiet)

      return {
        setVolume(next) {
          if (turns.has(turn)) player.volume = next
        },
        stop() {
          if (turns.has(turn)) player.pause()
          turn.endsAt = 0
        },
      }
    },
    empty() {
      turns.forEach(({ player }) => dispose(player))
      turns.clear()
    },
  }
}
