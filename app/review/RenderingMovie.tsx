import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import DoorOpen from 'lucide-react-native/icons/door-open'
import X from 'lucide-react-native/icons/x'
import { memo, type ReactElement, useCallback, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { RendererHost } from '@components/renderer-host/RendererHost'
import type { RendererPage } from '@components/renderer-host/types'
import { Button } from '@components/ui/Button'
import { Confirm } from '@components/ui/Confirm'
import { Meter } from '@components/ui/Meter'
import { Text } from '@components/ui/Text'
import type { Movie } from '@config/types/movie'
import { COLORS } from '@constants/theme'
import { useStayAwake } from '@hooks/useStayAwake'
import { PartPills } from './PartPills'
import { FlyingShip } from './ReviewArt'
import { ReviewLayout } from './ReviewLayout'
import { useRendering } from './useRendering'

// Its HTML runs to megabytes, so progress must not hand that to the WebView again.
const SteadyHost = memo(RendererHost)

interface RenderingMovieProps {
  movie: Movie
}

export function RenderingMovie({ movie }: RenderingMovieProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const page = useRef<RendererPage>(null)
  const { rendering, doneMs } = useRendering(movie, page)
  const [leaving, setLeaving] = useState<NavigationAction | null>(null)
  const handleDeath = useCallback(() => rendering?.host.stop('interrupted'), [rendering])
  const share = doneMs / movie.durationMs
  useStayAwake()
  usePreventRemove(true, ({ data }) => setLeaving(data.action))

  return (
    <ReviewLayout
      title={t('review.rendering.title')}
      heading={t('review.rendering.heading')}
      detail={t('review.rendering.detail')}
      accent="sky"
      art={<FlyingShip />}
      picture={
        <View style={styles.picture}>
          {rendering && (
            <SteadyHost
              ref={page}
              html={rendering.html}
              label={t('review.rendering.preview')}
              onMessage={rendering.host.receive}
              onDeath={handleDeath}
            />
          )}
          <View style={[styles.curtain, { left: `${share * 100}%` }, doneMs > 0 && styles.edge]}>
            {doneMs === 0 && <ActivityIndicator aria-hidden size="large" color={COLORS.brass} />}
          </View>
        </View>
      }
      strip={
        <>
          <Meter label={t('review.rendering.heading')} value={share} style={styles.meter} />
          <Text type="title" color="brass" style={styles.percent}>
            {t('review.rendering.percent', { percent: Math.floor(share * 100) })}
          </Text>
        </>
      }
      status={rendering && <PartPills timing={rendering.timing} doneMs={doneMs} />}
    >
      <Button
        label={t('common.cancel')}
        icon={X}
        size="medium"
        disabled={!rendering}
        onPress={() => rendering?.host.stop('cancelled')}
        style={styles.cancel}
      />
      {leaving && (
        <Confirm
          title={t('review.leave.title')}
          message={t('review.leave.message')}
          confirmLabel={t('review.leave.confirm')}
          icon={DoorOpen}
          onConfirm={() => {
            setLeaving(null)
            navigation.dispatch(leaving)
          }}
          onClose={() => setLeaving(null)}
        />
      )}
    </ReviewLayout>
  )
}

const styles = StyleSheet.create({
  picture: { flex: 1, pointerEvents: 'none' },
  curtain: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    backgroundColor: `${COLORS.ink}80`,
  },
  edge: { borderLeftWidth: 3, borderColor: COLORS.brass },
  meter: { flex: 1 },
  percent: { minWidth: 56, textAlign: 'right' },
  cancel: { alignSelf: 'center', minWidth: 180 },
})
