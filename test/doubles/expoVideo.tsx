import { EventEmitter } from 'node:events'
import { useEffect, useMemo } from 'react'
import { View } from 'react-native'

/** The players that have a source and haven't been released. */
export const videoPlayers = []

function createPlayer(source) {
  const events = new EventEmitter()
  const setPlaying = (isPlaying) => {
    if (player.isReleased) throw new Error('Cannot use shared object that was already released')
    if (player.playing === isPlaying) return
    player.playing = isPlaying
    events.emit('playingChange', { isPlaying })
  }
  const player = {
    source,
    playing: false,
    muted: false,
    currentTime: 0,
    isReleased: false,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    addListener(name, listener) {
      events.on(name, listener)
      return { remove: () => events.off(name, listener) }
    },
    /** What the system's player says once it has opened the file. */
    report: (status) => events.emit('statusChange', { status }),
  }
  return player
}

export function useVideoPlayer(source) {
  const player = useMemo(() => createPlayer(source), [source])
  useEffect(() => {
    if (player.source) videoPlayers.push(player)
    return () => {
      Object.assign(player, { isReleased: true })
      if (player.source) videoPlayers.splice(videoPlayers.indexOf(player), 1)
    }
  }, [player])
  return player
}

export const VideoView = () => <View testID="video" />
