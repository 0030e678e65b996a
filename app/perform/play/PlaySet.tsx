import { useNavigation } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt'
import Circle from 'lucide-react-native/icons/circle'
import Eraser from 'lucide-react-native/icons/eraser'
import Eye from 'lucide-react-native/icons/eye'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import SkipBack from 'lucide-react-native/icons/skip-back'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Disc } from '@components/ui/Disc'
import { Hud } from '@components/ui/Panel'
import { Pill } from '@components/ui/Pill'
import { BackDisc } from '@components/ui/Screen'
import { Tool } from '@components/ui/Tool'
import type { Take } from '@config/types/performance'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { hasEvents } from '@modules/performance/performance'
import { CameraButtons } from '../live/CameraButtons'
import { CastFaces, StarActions } from '../live/CastControls'
import { LivePicture } from '../live/LivePicture'
import { NextLineButton } from '../live/NextLineButton'
import { CastBar, SetLayout } from '../live/SetLayout'
import { useDirected } from '../live/useDirector'
import { MakeMovieButton } from './MakeMovieButton'
import { Timeline } from './Timeline'
import { useRehearsal } from './useRehearsal'

interface PlaySetProps {
  take: Take
  /** The moves have just replaced others, which Undo brings back. */
  hasNewMoves?: boolean
  onMovie(movieId: string): void
  onRecord(): void
}

export function PlaySet({ take, hasNewMoves, onMovie, onRecord }: PlaySetProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isLandscape, width, height } = useLayout()
  const isSmall = Math.max(width, height) < 700
  const { set, isReadOnly, canUndo, undo, startOver, deleteBlock, finish } = useRehearsal(
    take,
    hasNewMoves ? 1 : 0
  )
  const { director } = set
  const [showsTimeline, setShowsTimeline] = useState(true)
  const isRunning = useDirected(director, () => director.shoot.phase !== 'paused')
  const hasMoves = useDirected(director, () => hasEvents(director.pass.performance)) && !isReadOnly
  const isMidPass = useDirected(director, () => director.pass.takenOver.length > 0) && !isReadOnly

  // However the screen is left, the pass so far is kept.
  useEffect(
    () => navigation.addListener('beforeRemove', () => director.send({ type: 'stop' })),
    [navigation, director]
  )

  function restart(): void {
    director.send({ type: 'seek', ms: 0 })
    director.send({ type: 'start' })
  }

  const discSize = isSmall ? 54 : 60
  const timeline = showsTimeline && (
    <Timeline
      set={set}
      onDelete={isReadOnly ? undefined : deleteBlock}
      style={isLandscape ? styles.grow : styles.timeline}
    />
  )
  const tools = (
    <View style={[styles.row, isLandscape && styles.tools]}>
      <Tool
        label={t('perform.timeline')}
        icon={ChartNoAxesGantt}
        aria-expanded={showsTimeline}
        tone={showsTimeline ? 'blue' : 'raised'}
        fitted
        onPress={() => setShowsTimeline(!showsTimeline)}
        style={styles.grow}
      />
      <Tool
        label={t('perform.undo')}
        icon={Undo2}
        tone="raised"
        fitted
        disabled={!canUndo && !isMidPass}
        onPress={undo}
        style={styles.grow}
      />
      <Tool
        label={t('perform.startOver')}
        icon={Eraser}
        tone="raised"
        fitted
        disabled={!hasMoves}
        onPress={startOver}
        style={styles.grow}
      />
      <MakeMovieButton disabled={!hasMoves} finish={finish} onMovie={onMovie} />
    </View>
  )
  const playDisc = (
    <Disc
      label={t(isRunning ? 'perform.pause' : 'perform.play')}
      icon={isRunning ? Pause : Play}
      filledIcon
      tone="blue"
      crowned={!isLandscape}
      size={isLandscape ? discSize : isSmall ? 68 : 84}
      onPress={() => director.send({ type: isRunning ? 'stop' : 'start' })}
    />
  )
  const recordDisc = (
    <Disc
      label={t('perform.record')}
      icon={Circle}
      filledIcon
      tone="crimson"
      crowned={!isLandscape}
      size={discSize}
      disabled={isReadOnly}
      onPress={() => void finish().then(onRecord)}
    />
  )

  return (
    <SetLayout
      picture={
        <LivePicture set={set} accent="sky">
          <Pill
            label={t('perform.rehearsal')}
            icon={Eye}
            small
            style={[styles.corner, isLandscape ? styles.right : styles.left]}
          />
          {isLandscape && <BackDisc style={[styles.corner, styles.left]} />}
        </LivePicture>
      }
      right={isLandscape && timeline}
    >
      {isLandscape ? (
        <>
          <View style={styles.row}>
            <CameraButtons set={set} style={styles.cameras} />
            {tools}
            <Disc label={t('perform.restart')} icon={SkipBack} size={discSize} onPress={restart} />
            {playDisc}
            {recordDisc}
          </View>
          <CastBar set={set}>
            <NextLineButton director={director} shape="small" />
          </CastBar>
        </>
      ) : (
        <>
          {timeline}
          {tools}
          <CameraButtons set={set} style={{ height: isSmall ? 50 : 64 }} />
          <View style={[styles.row, styles.centered]}>
            <CastFaces set={set} size={isSmall ? 44 : 56} />
            <NextLineButton director={director} shape="small" />
          </View>
          <StarActions set={set} size={isSmall ? 56 : 64} />
          <Hud style={[styles.hud, !isSmall && styles.roomyHud]}>
            <View style={[styles.row, styles.grow]}>
              <Tool
                label={t('common.back')}
                icon={ArrowLeft}
                fitted
                onPress={navigation.goBack}
                style={styles.grow}
              />
              <Tool
                label={t('perform.restart')}
                icon={SkipBack}
                fitted
                onPress={restart}
                style={styles.grow}
              />
            </View>
            {playDisc}
            <View style={[styles.grow, styles.centered]}>{recordDisc}</View>
          </Hud>
        </>
      )}
    </SetLayout>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  centered: { alignItems: 'center' },
  grow: { flex: 1 },
  // It gives way long before the picture does.
  timeline: { flexShrink: 100, minHeight: 134 },
  cameras: { flex: 1, minWidth: 210 },
  tools: { flex: 0.9, minWidth: 224 },
  corner: { position: 'absolute', top: SPACE.s },
  left: { left: SPACE.s },
  right: { right: SPACE.s },
  hud: { gap: SPACE.s },
  roomyHud: { marginVertical: SPACE.m },
})
