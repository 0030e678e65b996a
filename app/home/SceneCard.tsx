import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Lock from 'lucide-react-native/icons/lock'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@components/ui/Card'
import { Pill } from '@components/ui/Pill'
import { Text } from '@components/ui/Text'
import { Tool } from '@components/ui/Tool'
import type { Scene } from '@config/types/scene'
import { COLORS, OUTLINE, SPACE, TARGET } from '@constants/theme'
import { useAppSelector } from '@hooks/useStore'
import { PICTURE_ASPECT } from '@modules/cameras/projection'
import { timeAgo } from '@modules/text/timeAgo'
import { selectIsReadOnly } from '@state/selectors'
import { StoredPicture } from './StoredPicture'

interface SceneCardProps {
  scene: Scene
  today: Date
  onOpen(sceneId: string): void
  onMore(sceneId: string): void
}

export const SceneCard = memo(function SceneCard({
  scene,
  today,
  onOpen,
  onMore,
}: SceneCardProps): ReactElement {
  const { t } = useTranslation()
  const { id, title } = scene
  const isReadOnly = useAppSelector((state) => selectIsReadOnly(state, id))
  const { unit, count } = timeAgo(new Date(scene.updatedAt), today)
  const edited = t(`home.edited.${unit}`, { count })

  return (
    <View style={styles.cell}>
      <Card
        label={isReadOnly ? t('home.lockedScene', { title }) : title}
        accessibilityHint={edited}
        accent={isReadOnly ? 'quiet' : 'sky'}
        onPress={() => onOpen(id)}
        onLongPress={() => onMore(id)}
      >
        <StoredPicture path={scene.thumbnailPath} worldId={scene.worldId} style={styles.picture}>
          {isReadOnly && <Pill small tone="brass" icon={Lock} label={t('home.locked')} />}
        </StoredPicture>
        <View style={styles.caption}>
          <Text type="small" numberOfLines={1}>
            {title}
          </Text>
          <Text type="tiny" color="soft" numberOfLines={1}>
            {edited}
          </Text>
        </View>
      </Card>
      <Tool
        label={t('home.more')}
        aria-label={t('home.moreFor', { title })}
        icon={Ellipsis}
        color="soft"
        onPress={() => onMore(id)}
        style={styles.more}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  cell: { margin: SPACE.m / 2 },
  picture: { aspectRatio: PICTURE_ASPECT, alignItems: 'flex-start', padding: 6 },
  caption: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingLeft: 10,
    paddingRight: TARGET - SPACE.s,
    backgroundColor: COLORS.sheet,
  },
  more: { position: 'absolute', right: OUTLINE, bottom: OUTLINE, gap: 0 },
})
