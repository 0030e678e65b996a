import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Card } from '@components/ui/Card'
import { Face } from '@components/ui/Face'
import { Picture } from '@components/ui/Picture'
import { Text } from '@components/ui/Text'
import { WORLDS } from '@config/catalog/worlds'
import type { Story } from '@config/types/story'
import { COLORS, RADIUS, SPACE } from '@constants/theme'

interface StoryCardProps {
  story: Story
  onPress(): void
  style?: StyleProp<ViewStyle>
}

export function StoryCard({ story, onPress, style }: StoryCardProps): ReactElement {
  const { t } = useTranslation()
  const title = t(`stories.${story.id}.title`)
  return (
    <Card label={title} accent="brass" radius={RADIUS.panel} onPress={onPress} style={style}>
      <Picture path={WORLDS.get(story.worldId).picturePath} style={styles.cast}>
        <View style={styles.scrim} />
        {Object.keys(story.cast).map((modelId) => (
          <Face key={modelId} modelId={modelId} size={54} />
        ))}
      </Picture>
      <View style={styles.words}>
        <Text type="heading" color="brass" centered>
          {title}
        </Text>
        <Text type="note" centered>
          {t(`stories.${story.id}.crawl`)}
        </Text>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  cast: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.xs, paddingVertical: SPACE.m },
  scrim: { position: 'absolute', inset: 0, backgroundColor: `${COLORS.dusk}99` },
  words: { gap: SPACE.xs, padding: SPACE.m },
})
