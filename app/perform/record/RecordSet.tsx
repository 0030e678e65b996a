import { usePreventRemove } from '@react-navigation/native'
import Pointer from 'lucide-react-native/icons/pointer'
import Square from 'lucide-react-native/icons/square'
import { type ReactElement, useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Disc } from '@components/ui/Disc'
import { Hud } from '@components/ui/Panel'
import { Pill } from '@components/ui/Pill'
import type { Performance, Take } from '@config/types/performance'
import { SPACE } from '@constants/theme'
import { useIsForeground } from '@hooks/useIsForeground'
import { useLayout } from '@hooks/useLayout'
import { useAppDispatch } from '@hooks/useStore'
import { createMovie } from '@state/workflows/movies'
import { LivePicture } from '../live/LivePicture'
import { NextLineButton } from '../live/NextLineButton'
import { CameraColumn, CastBar, ControlStack } from '../live/SetControls'
import { SetLayout } from '../live/SetLayout'
import { useDirected } from '../live/useDirected'
import { useIsSmallPhone } from '../live/useIsSmallPhone'
import { useSet } from '../live/useSet'
import { UnsavedDialog } from '../UnsavedDialog'
import { ClockPanel, RecordHeader, TimeFilmed, TimeLeft } from './RecordClock'

const DRAG_TIP_MS = 5000

export interface RecordSetProps {
  take: Take
  onMovie(movieId: string): void
  onLeave(): void
}

/** How the saving of the take ended. A take that found no room is held for another try. */
type Saved = { movieId: string } | { unsaved: Performance } | 'discarded'

export function RecordSet({ take, onMovie, onLeave }: RecordSetProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { isLandscape } = useLayout()
  const isSmall = useIsSmallPhone()
  const isForeground = useIsForeground()
  const [saved, setSaved] = useState<Saved | null>(null)

  const save = useCallback(
    async (performance: Performance) => {
      setSaved(null)
      const movieId = await dispatch(createMovie({ ...take, performance }))
      setSaved(movieId ? { movieId } : { unsaved: performance })
    },
    [dispatch, take]
  )
  const set = useSet({ take, mode: 'record', onPerformed: save })
  const { director } = set
  const phase = useDirected(director, () => director.shoot.phase)
  const needsTip = useDirected(
    director,
    () =>
      director.actionMs() < DRAG_TIP_MS &&
      Object.keys(director.pass.performance.figures).length === 0
  )
  const stop = (): void =>
    director.send({ type: director.shoot.phase === 'credits' ? 'skip' : 'stop' })

  const isLeaving = phase === 'abandoned' || saved === 'discarded'
  const outcome = saved === 'discarded' ? null : saved
  const movieId =
    outcome && 'movieId' in outcome && phase === 'wrapped' && isForeground ? outcome.movieId : null
  // Android's Back is Stop, so it never throws a recording away.
  usePreventRemove(!isLeaving && !movieId, stop)
  useEffect(() => {
    if (movieId) onMovie(movieId)
    else if (isLeaving) onLeave()
  }, [movieId, isLeaving, onMovie, onLeave])

  const stopDisc = (
    <Disc
      label={t('perform.stop')}
      icon={Square}
      filledIcon
      tone="crimson"
      crowned
      live="up"
      size={isSmall || isLandscape ? 84 : 96}
      onPress={stop}
    />
  )
  return (
    <SetLayout
      above={!isLandscape && <RecordHeader director={director} />}
      left={isLandscape && <CameraColumn set={set} />}
      picture={
        <LivePicture set={set} accent="crimson">
          {phase === 'action' && needsTip && set.star && (
            <Pill label={t('perform.dragTip')} icon={Pointer} small style={styles.tip} />
          )}
        </LivePicture>
      }
      right={
        isLandscape && (
          <View style={styles.side}>
            <ClockPanel director={director} />
            {stopDisc}
            <NextLineButton director={director} shape="tall" />
          </View>
        )
      }
    >
      {isLandscape ? (
        <CastBar set={set} />
      ) : (
        <>
          <ControlStack set={set} />
          <Hud style={styles.hud}>
            <View style={styles.hudEnd}>
              <TimeFilmed director={director} />
            </View>
            {stopDisc}
            <View style={styles.hudEnd}>
              <TimeLeft director={director} />
            </View>
          </Hud>
        </>
      )}
      {outcome && 'unsaved' in outcome && (
        <UnsavedDialog
          title={t('perform.unsavedTitle')}
          onRetry={() => void save(outcome.unsaved)}
          onThrowAway={() => setSaved('discarded')}
          onClose={() => void save(outcome.unsaved)}
        />
      )}
    </SetLayout>
  )
}

const styles = StyleSheet.create({
  side: { width: 132, alignItems: 'center', justifyContent: 'space-evenly', gap: SPACE.s },
  tip: { position: 'absolute', right: SPACE.s, top: SPACE.s },
  hud: { marginVertical: SPACE.l },
  hudEnd: { flex: 1, alignItems: 'center' },
})
