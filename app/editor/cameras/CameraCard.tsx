import Video from 'lucide-react-native/icons/video'
import VideoOff from 'lucide-react-native/icons/video-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Card } from '@components/ui/Card'
import { IconTile } from '@components/ui/IconTile'
import { Picture } from '@components/ui/Picture'
import { Text } from '@components/ui/Text'
import { Toggle } from '@components/ui/Toggle'
import type { Camera } from '@config/types/scene'
import { COLORS, DISABLED_OPACITY, SPACE, TARGET } from '@constants/theme'
import { activateCamera, switchCamera } from '@modules/scene/cameras'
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
        <Picture uri={still} style={[styles.still, !enabled && styles.off]}>
          {!still && <ActivityIndicator aria-hidden color={COLORS.soft} />}
        </Picture>
        <View style={styles.sign}>
          <IconTile
            icon={enabled ? Video : VideoOff}
            tone={isActive ? 'blue' : 'dark'}
            size={24}
            round
          />
        </View>
        <View style={styles.foot}>
          <Text type="title" style={styles.fill}>
            {slot}
          </Text>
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
  still: { flex: 1, justifyContent: 'center', backgroundColor: COLORS.night },
  off: { opacity: DISABLED_OPACITY },
  sign: { position: 'absolute', top: SPACE.xs, left: SPACE.xs },
  foot: {
    height: TARGET - SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.m,
  },
  toggle: { position: 'absolute', right: SPACE.s, bottom: 0 },
})
