import Video from 'lucide-react-native/icons/video'
import VideoOff from 'lucide-react-native/icons/video-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@components/ui/Card'
import { Icon } from '@components/ui/Icon'
import { Picture } from '@components/ui/Picture'
import { Text } from '@components/ui/Text'
import { Toggle } from '@components/ui/Toggle'
import { WORLDS } from '@config/catalog/worlds'
import type { Camera } from '@config/types/scene'
import { DISABLED_OPACITY, SPACE, TARGET } from '@constants/theme'
import { activateCamera, switchCamera } from '@modules/scene/cameras'
import { useEditor } from '../EditorContext'
import { useEdit } from '../useEdit'

interface CameraCardProps {
  camera: Camera
  isActive: boolean
  still: string | undefined
}

export function CameraCard({
  camera: { slot, enabled },
  isActive,
  still,
}: CameraCardProps): ReactElement {
  const { t } = useTranslation()
  const { picturePath } = WORLDS.get(useEditor().scene.worldId)
  const edit = useEdit()
  const name = t('editor.cameras.name', { slot })
  return (
    <View style={styles.fill}>
      <Card
        label={name}
        role="radio"
        aria-checked={isActive}
        selected={isActive}
        onPress={() => edit((scene) => activateCamera(scene, slot))}
        style={styles.fill}
      >
        <Picture path={picturePath} uri={still} style={[styles.fill, !enabled && styles.off]} />
        <View style={styles.foot}>
          <Icon shape={enabled ? Video : VideoOff} size={18} />
          <Text type="heading">{slot}</Text>
        </View>
      </Card>
      <View style={styles.toggle}>
        <Toggle
          label={name}
          value={enabled}
          onChange={(on) => edit((scene) => switchCamera(scene, slot, on))}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  off: { opacity: DISABLED_OPACITY },
  foot: {
    height: TARGET - SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: 5,
  },
  toggle: { position: 'absolute', right: 6, bottom: 0 },
})
