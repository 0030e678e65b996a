import { type ReactElement, useEffect, useMemo } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { layOutRoll, type TitlePart } from '@modules/titles/roll'
import type { Titles } from '@modules/titles/timing'
import { PictureLayer } from './PictureLayer'
import { RollTrack } from './RollTrack'
import { Sky } from './Sky'

// The roll is the movie itself, and standing still it couldn't be read.
const STEADY = { easing: Easing.linear, reduceMotion: ReduceMotion.Never }
/** A loop begins this far up its track, so that its first words are already on show. */
const HEAD_START = 480

interface TitlesViewProps {
  titles: Titles
  part: TitlePart
  loop?: boolean
  style?: StyleProp<ViewStyle>
}

/** Plays the crawl or the credits over a 16:9 parent. An edit carries on from the same point. */
export function TitlesView({ titles, part, loop = false, style }: TitlesViewProps): ReactElement {
  const { crawl, credits, creditsEnabled } = titles
  const roll = useMemo(
    () => layOutRoll({ crawl, credits, creditsEnabled }, part),
    [crawl, credits, creditsEnabled, part]
  )
  const { durationMs, travel } = roll
  const start = loop ? Math.min(0.5, HEAD_START / (travel.to - travel.from)) : 0
  const laps = useSharedValue(0)
  const head = useDerivedValue(
    () => travel.from + (travel.to - travel.from) * (loop ? laps.get() % 1 : laps.get())
  )

  useEffect(() => laps.set(0), [laps, part])

  useEffect(() => {
    if (durationMs === 0) return laps.set(0)
    const done = laps.get() || start
    laps.set(done)
    laps.set(
      loop
        ? withRepeat(
            withTiming(done + 1, { ...STEADY, duration: durationMs }),
            -1,
            false,
            undefined,
            STEADY.reduceMotion
          )
        : withTiming(1, { ...STEADY, duration: durationMs * (1 - done) })
    )
    return () => cancelAnimation(laps)
  }, [laps, durationMs, loop, part, start])

  return (
    <PictureLayer style={style}>
      {(scale) => (
        <>
          <Sky />
          {/* iOS sorts sibling views by depth, so the crawl would lean back behind the sky. */}
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <RollTrack roll={roll} head={head} scale={scale} />
          </View>
        </>
      )}
    </PictureLayer>
  )
}
