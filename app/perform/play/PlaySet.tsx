import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt'
import Eraser from 'lucide-react-native/icons/eraser'
import Eye from 'lucide-react-native/icons/eye'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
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
import { CameraColumn, CastBar, ControlStack } from '../live/SetControls'
import { SetLayout } from '../live/SetLayout'
import { useDirected } from '../live/useDirected'
import { useIsSmallPhone } from '../live/useIsSmallPhone'
import { UnsavedDialog } from '../UnsavedDialog'
import { MakeMovieButton } from './MakeMovieButton'
import { Timeline } from './Timeline'
import { Transport } from './Transport'
import { useMovieMaking } from './useMovieMaking'
import { useRehearsal } from './useRehearsal'
import { useWayOut } from './useWayOut'

/** From this height, a window on its side has room for the timeline under the picture. */
const TALL_LANDSCAPE = 520

interface PlaySetProps {
  take: Take
  /** The moves have just replaced others, which Undo brings back. */
  hasNewMoves?: boolean
  onMovie(movieId: string): void
  onRecord(): void
}

export function PlaySet({ take, hasNewMoves, onMovie, onRecord }: PlaySetProps): ReactElement {
  const { t } = useTranslation()
  const { isLandscape, height } = useLayout()
  const isSmall = useIsSmallPhone()
  const { set, isReadOnly, canUndo, undo, startOver, deleteBlock, finish } = useRehearsal(
    take,
    hasNewMoves ? 1 : 0
  )
  const { director } = set
  const making = useMovieMaking(finish, onMovie)
  const unsavedChoices = useWayOut(finish)
  const [showsTimeline, setShowsTimeline] = useState(true)
  const hasMoves = useDirected(director, () => hasEvents(director.pass.performance)) && !isReadOnly
  const isMidPass = useDirected(director, () => director.pass.takenOver.length > 0) && !isReadOnly

  const picture = (
    <LivePicture set={set} accent="sky">
      <Pill
        label={t('perform.rehearsal')}
        icon={Eye}
        small
        style={[styles.corner, isLandscape ? styles.right : styles.left]}
      />
      {isLandscape && <BackDisc style={[styles.corner, styles.left]} />}
    </LivePicture>
  )
  const tools = (
    <>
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
    </>
  )
  const timeline = { set, onDelete: isReadOnly ? undefined : deleteBlock }
  const movie = { disabled: !hasMoves, making }
  const transport = (
    <Transport
      director={director}
      canRecord={!isReadOnly}
      onRecord={() => void finish().then(({ isSaved }) => isSaved && onRecord())}
    />
  )
  const unsaved = unsavedChoices && (
    <UnsavedDialog title={t('perform.unsavedMovesTitle')} {...unsavedChoices} />
  )

  if (!isLandscape) {
    return (
      <SetLayout picture={picture}>
        {showsTimeline && <Timeline {...timeline} style={styles.stackedTimeline} />}
        <View style={styles.row}>
          {tools}
          <MakeMovieButton {...movie} style={styles.wider} />
        </View>
        {showsTimeline ? (
          <>
            <CameraButtons set={set} style={isSmall ? styles.lowCameras : styles.cameras} />
            <View style={[styles.row, styles.centered]}>
              <CastFaces set={set} size={isSmall ? 44 : 56} />
              <NextLineButton director={director} shape="small" />
            </View>
            <StarActions set={set} size={isSmall ? 56 : 64} />
          </>
        ) : (
          <ControlStack set={set} />
        )}
        {transport}
        {unsaved}
      </SetLayout>
    )
  }

  const isBeside = showsTimeline && height < TALL_LANDSCAPE
  return (
    <SetLayout
      left={!isBeside && <CameraColumn set={set} />}
      picture={picture}
      right={
        <View
          style={
            isBeside ? [styles.row, styles.grow] : [styles.side, { width: isSmall ? 188 : 228 }]
          }
        >
          {isBeside && <Timeline {...timeline} style={styles.grow} />}
          <View style={isBeside ? styles.toolColumn : [styles.row, styles.sideRow]}>{tools}</View>
          {!isBeside && <MakeMovieButton {...movie} style={styles.sideRow} />}
          {!isBeside && transport}
        </View>
      }
    >
      {isBeside ? (
        <View style={[styles.row, styles.spaced]}>
          <CameraButtons set={set} style={styles.grow} />
          <View style={[styles.row, styles.grow]}>
            <MakeMovieButton {...movie} style={styles.grow} />
            {transport}
          </View>
        </View>
      ) : (
        showsTimeline && <Timeline {...timeline} style={styles.wideTimeline} />
      )}
      <CastBar set={set}>
        <NextLineButton director={director} shape="small" />
      </CastBar>
      {unsaved}
    </SetLayout>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  spaced: { gap: SPACE.s },
  centered: { alignItems: 'center' },
  grow: { flex: 1 },
  wider: { flex: 1.4, paddingHorizontal: 6 },
  // It gives way long before the picture does.
  stackedTimeline: { flexShrink: 1000, minHeight: 134 },
  wideTimeline: { maxHeight: '35%' },
  lowCameras: { height: 50 },
  cameras: { height: 64, flexGrow: 1, maxHeight: 88 },
  side: { justifyContent: 'center', gap: SPACE.m },
  sideRow: { flex: 1, maxHeight: 76 },
  toolColumn: { width: 76, gap: 6 },
  corner: { position: 'absolute', top: SPACE.s },
  left: { left: SPACE.s },
  right: { right: SPACE.s },
})
