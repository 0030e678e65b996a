import { EventEmitter } from 'node:events'
import { useEffect, useLayoutEffect, useMemo, useState } from 'react'
import { View } from 'react-native'

/** The players that have a source and haven't been released. */
export const videoPlayers = []

/** A player loads on another thread, so it may report this before the screen's effects run. */
export const earlyStatus = jest.fn(() => 'loading')

function createPlayer(source, setUp) {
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
  setUp?.(player)
  return player
}

export function useVideoPlayer(source, setUp) {
  const [firstSetUp] = useState(() => setUp)
  const player = useMemo(() => createPlayer(source, firstSetUp), [source, firstSetUp])
  useLayoutEffect(() => {
    if (player.source) player.report(earlyStatus())
  }, [player])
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
