import Video from 'lucide-react-native/icons/video'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Card } from '@components/ui/Card'
import { Fill } from '@components/ui/Fill'
import { FittedText } from '@components/ui/FittedText'
import { Icon } from '@components/ui/Icon'
import { Picture } from '@components/ui/Picture'
import { Text } from '@components/ui/Text'
import { WORLDS } from '@config/catalog/worlds'
import { SPACE } from '@constants/theme'
import { slotAt } from '@modules/cameras/cuts'
import { useDirected } from './useDirected'
import type { LiveSet } from './useSet'

interface CameraButtonsProps {
  set: LiveSet
  style?: StyleProp<ViewStyle>
}

export function CameraButtons({
  set: { director, stills },
  style,
}: CameraButtonsProps): ReactElement {
  const { t } = useTranslation()
  const { cameras, worldId } = director.engine.take.scene
  const liveSlot = useDirected(director, () => slotAt(director.engine.take, director.actionMs()))
  const isAuto = useDirected(director, () => director.autoCamera)
  const working = cameras.filter(({ enabled }) => enabled)
  return (
    <View role="radiogroup" aria-label={t('editor.tabs.Cameras')} style={[styles.cameras, style]}>
      {cameras.map(({ slot, enabled }) => (
        <Card
          key={slot}
          label={t('perform.camera', { slot })}
          role="radio"
          aria-checked={slot === liveSlot}
          selected={slot === liveSlot}
          disabled={!enabled}
          live="down"
          silent
          onPress={() => director.cut(slot)}
          style={styles.camera}
        >
          <Picture
            uri={stills[slot]}
            path={WORLDS.get(worldId).picturePath}
            style={styles.camera}
          />
          <View style={styles.caption}>
            <Icon shape={Video} size={16} />
            <Text type="small">{slot}</Text>
          </View>
        </Card>
      ))}
      <Card
        label={t('perform.autoCamera')}
        role="switch"
        aria-checked={isAuto}
        selected={isAuto}
        disabled={working.length < 2}
        live="down"
        silent
        onPress={() => director.toggleAutoCamera()}
        style={styles.camera}
      >
        <Fill tone={isAuto ? 'blue' : 'violet'} radius={0} outlined={false} />
        <View style={styles.auto}>
          <Icon shape={WandSparkles} color="brass" />
          <FittedText type="small">{t('perform.auto')}</FittedText>
        </View>
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  cameras: { flexDirection: 'row', gap: 6 },
  camera: { flex: 1 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: 2,
  },
  auto: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
})
