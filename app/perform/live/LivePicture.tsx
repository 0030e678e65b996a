import SkipForward from 'lucide-react-native/icons/skip-forward'
import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { StageView } from '@components/stage-view/StageView'
import { Caption } from '@components/titles/Caption'
import { TitlesView } from '@components/titles/TitlesView'
import type { Accent } from '@components/ui/Panel'
import { Tool } from '@components/ui/Tool'
import { Waiting } from '@components/Waiting'
import { COLORS, glow, OUTLINE, RADIUS, SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { PICTURE_ASPECT } from '@modules/cameras/projection'
import { lineAt } from '@modules/performance/lines'
import type { StagePicture } from '@stage/types'
import { Countdown } from './Countdown'
import { FigureDrags } from './FigureDrags'
import { useDirected } from './useDirected'
import type { LiveSet } from './useSet'

interface LivePictureProps {
  set: LiveSet
  accent: Accent
  /** Badges over the picture. */
  children?: ReactNode
}

/** The largest 16:9 picture that fits: what the movie would show now. */
export function LivePicture({ set, accent, children }: LivePictureProps): ReactElement {
  const { t } = useTranslation()
  const window = useLayout()
  const { director, stage, star, isStageReady, onStageReady } = set
  const { engine } = director
  const { scene, captions } = engine.take
  const [width, setWidth] = useState(0)
  const phase = useDirected(director, () => director.shoot.phase)
  const isWinding = useDirected(director, () => director.isWinding)
  const cueId = useDirected(director, () => lineAt(engine.lines(), director.actionMs())?.cueId)
  const color = COLORS[accent]
  const isFullBleed = width >= window.width - 1
  const shape = { borderRadius: isFullBleed ? 0 : RADIUS.button }

  useWakeWhilePaused(set)

  function picture(): StagePicture {
    return { frame: director.frame(), ringedIds: star && [star.mark.id] }
  }

  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height * PICTURE_ASPECT))
      }
    >
      <View
        style={[
          styles.picture,
          shape,
          { width, height: width / PICTURE_ASPECT, boxShadow: glow(color) },
        ]}
      >
        <StageView
          ref={stage}
          scene={scene}
          picture={picture}
          playing={phase === 'action'}
          onReady={onStageReady}
          style={StyleSheet.absoluteFill}
        />
        <FigureDrags set={set} />
        {scene.captionsEnabled && cueId ? <Caption text={captions[cueId]} /> : null}
        {isStageReady && (isWinding || phase === 'ready' || phase === 'wrapped') && <Waiting />}
        {phase === 'countdown' && <Countdown director={director} />}
        {(phase === 'crawl' || phase === 'credits') && (
          <>
            <TitlesView key={phase} titles={scene} part={phase} />
            <Tool
              label={t('perform.skip')}
              icon={SkipForward}
              tone="raised"
              onPress={() => director.send({ type: 'skip' })}
              style={styles.skip}
            />
          </>
        )}
        {children}
        <View
          style={[styles.outline, shape, { borderColor: color }, isFullBleed && styles.bleeding]}
        />
      </View>
    </View>
  )
}

/** Scrubbing changes the picture while nothing else does. */
function useWakeWhilePaused({ director, stage, star }: LiveSet): void {
  useEffect(() => {
    const wake = (): void => stage.current?.wake()
    wake()
    return director.subscribe(wake)
  }, [director, stage, star])
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  picture: { position: 'absolute', overflow: 'hidden', backgroundColor: COLORS.ink },
  outline: { position: 'absolute', inset: 0, borderWidth: OUTLINE, pointerEvents: 'none' },
  bleeding: { borderLeftWidth: 0, borderRightWidth: 0 },
  skip: { position: 'absolute', right: SPACE.s, bottom: SPACE.s },
})
