import Trash2 from 'lucide-react-native/icons/trash-2'
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Gesture, GestureDetector, ScrollView } from 'react-native-gesture-handler'
import { Adjustable } from '@components/ui/Adjustable'
import { Panel } from '@components/ui/Panel'
import { Text } from '@components/ui/Text'
import { Tool } from '@components/ui/Tool'
import { COLORS, SPACE } from '@constants/theme'
import { useViewPoint, type WindowPoint } from '@hooks/useViewPoint'
import { type Block, blockNear } from '@modules/directing/blocks'
import { clamp } from '@modules/math/scalar'
import { formatClock } from '@modules/text/clock'
import { useDirected } from '../live/useDirected'
import type { LiveSet } from '../live/useSet'
import { Playhead } from './Playhead'
import { HEAD_WIDTH, ROW_HEIGHT, TimelineRow } from './TimelineRow'
import { type Track, tracksOf } from './timelineTracks'

/** The timeline grows by this much whenever the playhead or the moves reach its end. */
const SPAN_STEP_MS = 10_000
const FINGER_SLACK = 14
const SCRUB_SLOP = 4
const ROW_KEYS: Partial<Record<string, number>> = { PageUp: -1, PageDown: 1 }

interface TimelineProps {
  set: LiveSet
  /** Missing where nothing can be deleted. */
  onDelete?(block: Block): void
  style?: StyleProp<ViewStyle>
}

export function Timeline({
  set: { director, cast, star, select },
  onDelete,
  style,
}: TimelineProps): ReactElement {
  const { t } = useTranslation()
  const ruler = useRef<View>(null)
  const figureRows = useRef<ScrollView>(null)
  const [figuresHeight, setFiguresHeight] = useState(0)
  const pointOf = useViewPoint(ruler)
  const [width, setWidth] = useState(0)
  const [tapped, setTapped] = useState<{ trackId: string; starId?: string }>()
  const performance = useDirected(director, () => director.pass.performance)
  const second = useDirected(director, () => Math.floor(director.actionMs() / 1000))
  const spanMs = Math.min(
    director.limitMs,
    (Math.floor(Math.max(performance.durationMs, second * 1000) / SPAN_STEP_MS) + 1) * SPAN_STEP_MS
  )
  const pixelsPerMs = width / spanMs

  const { figureTracks, sceneTracks } = useMemo(
    () => tracksOf({ ...director.engine.take, performance }, cast, spanMs),
    [director, performance, cast, spanMs]
  )

  // Delete is offered for the block under the playhead, in the row that was tapped or selected last.
  const trackId = tapped?.starId === star?.mark.id ? tapped?.trackId : star?.mark.id
  const tracks = [...figureTracks, ...sceneTracks]
  const trackIndex = tracks.findIndex(({ id }) => id === trackId)
  const blocks = tracks[trackIndex]?.blocks ?? []
  const chosenIndex = useDirected(director, () =>
    director.shoot.phase === 'paused' ? blockNear(blocks, director.actionMs(), 0) : -1
  )
  const chosen: Block | undefined = blocks[chosenIndex]
  const isDeletable = chosen && (chosen.row === 'lines' || chosen.events.length > 0)

  const starMiddle = star ? (cast.indexOf(star) + 0.5) * ROW_HEIGHT : 0
  useEffect(() => {
    figureRows.current?.scrollTo({
      y: Math.max(0, starMiddle - figuresHeight / 2),
      animated: false,
    })
  }, [starMiddle, figuresHeight])

  const msAt = (touch: WindowPoint): number =>
    clamp(Math.round(pointOf(touch).x / pixelsPerMs), 0, spanMs - 1)
  const seek = (ms: number): void => director.send({ type: 'seek', ms })

  function choose(track: Track): void {
    const isFigure = figureTracks.includes(track)
    if (isFigure) select(track.id)
    setTapped({ trackId: track.id, starId: isFigure ? track.id : star?.mark.id })
  }

  function handleTap(track: Track, touch: WindowPoint): void {
    const ms = msAt(touch)
    const block: Block | undefined =
      track.blocks[blockNear(track.blocks, ms, FINGER_SLACK / pixelsPerMs)]
    choose(track)
    seek(block ? clamp(ms, block.startMs, Math.max(block.startMs, block.endMs - 1)) : ms)
  }

  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_SLOP, SCRUB_SLOP])
    .onUpdate((touch) => seek(msAt(touch)))
  const row = (track: Track): ReactElement => (
    <TimelineRow
      key={track.id}
      {...track}
      isCurrent={track.id === trackId}
      cast={cast}
      chosen={track.id === trackId ? chosen : undefined}
      pixelsPerMs={pixelsPerMs}
      onTap={(touch) => handleTap(track, touch)}
    />
  )

  return (
    <Panel
      onKeyDown={({ nativeEvent: { key } }) => {
        const steps = ROW_KEYS[key]
        if (steps) choose(tracks[clamp(trackIndex + steps, 0, tracks.length - 1)])
      }}
      style={[styles.panel, style]}
    >
      <GestureDetector gesture={scrub} touchAction="pan-y">
        <View collapsable={false} style={styles.shrinking}>
          <Adjustable
            label={t('perform.timeline')}
            value={second}
            aria-valuetext={formatClock(second * 1000)}
            max={Math.floor(spanMs / 1000)}
            step={1}
            onChange={(seconds) => seek(seconds * 1000)}
            style={styles.shrinking}
          >
            <View
              ref={ruler}
              onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
              style={styles.ruler}
            >
              <Text type="tiny" color="soft">
                {formatClock(0)}
              </Text>
              <Text type="tiny" color="soft">
                {formatClock(spanMs)}
              </Text>
            </View>
            <ScrollView
              ref={figureRows}
              tabIndex={0}
              showsVerticalScrollIndicator={false}
              onLayout={({ nativeEvent }) => setFiguresHeight(nativeEvent.layout.height)}
              style={styles.figures}
            >
              {figureTracks.map(row)}
            </ScrollView>
            <View style={styles.sceneRows}>{sceneTracks.map(row)}</View>
            <Playhead
              director={director}
              clock={formatClock(second * 1000)}
              pixelsPerMs={pixelsPerMs}
            />
          </Adjustable>
        </View>
      </GestureDetector>
      {onDelete && isDeletable && (
        <Tool
          label={t('common.delete')}
          icon={Trash2}
          tone="danger"
          color="danger"
          onPress={() => onDelete(chosen)}
          style={[styles.delete, second * 1000 > spanMs / 2 ? styles.onLeft : styles.onRight]}
        />
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', padding: SPACE.s, paddingTop: 5, paddingRight: SPACE.m },
  shrinking: { flexShrink: 1 },
  ruler: {
    height: 24,
    marginLeft: HEAD_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  figures: { flexGrow: 0 },
  sceneRows: { marginTop: 1, paddingTop: 1, borderTopWidth: 1, borderColor: COLORS.track },
  delete: { position: 'absolute', top: SPACE.s },
  onLeft: { left: SPACE.s },
  onRight: { right: SPACE.s },
})
