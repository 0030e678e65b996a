import VolumeX from 'lucide-react-native/icons/volume-x'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@components/ui/Button'
import { IconTile } from '@components/ui/IconTile'
import { Panel } from '@components/ui/Panel'
import { Text } from '@components/ui/Text'
import { SPACE } from '@constants/theme'
import { useIsMuted } from '@hooks/useIsMuted'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { selectSettings } from '@state/selectors'
import { hintSeen } from '@state/slices/settingsSlice'

interface WhileMutedProps {
  onDismiss(): void
}

function WhileMuted({ onDismiss }: WhileMutedProps): ReactElement | null {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const isMuted = useIsMuted()

  useEffect(() => {
    if (isMuted) dispatch(hintSeen('muted'))
  }, [dispatch, isMuted])

  if (!isMuted) return null
  return (
    <Panel accent="brass" style={styles.banner}>
      <IconTile icon={VolumeX} tone="brass" round />
      <Text role="alert" type="small" style={styles.message}>
        {t('sound.muted')}
      </Text>
      <Button label={t('sound.mutedDismiss')} onPress={onDismiss} />
    </Panel>
  )
}

/** Says once, ever, that the device is muted. After that the device isn't watched at all. */
export function MuteBanner(): ReactElement | null {
  const wasSeen = useAppSelector((state) => selectSettings(state).hintsSeen.includes('muted'))
  const [isOver, setOver] = useState(wasSeen)
  return isOver ? null : <WhileMuted onDismiss={() => setOver(true)} />
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.s },
  message: { flex: 1 },
})
