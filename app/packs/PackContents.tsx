import Globe from 'lucide-react-native/icons/globe'
import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TrackIcon } from '@components/TrackIcon'
import { Card } from '@components/ui/Card'
import { FittedText } from '@components/ui/FittedText'
import { Icon } from '@components/ui/Icon'
import { Picture } from '@components/ui/Picture'
import { Pill } from '@components/ui/Pill'
import { Text } from '@components/ui/Text'
import { MODELS } from '@config/catalog/models'
import { TRACKS } from '@config/catalog/tracks'
import { WORLDS } from '@config/catalog/worlds'
import type { Model, Pack } from '@config/types/content'
import { COLORS, OUTLINE, RADIUS, SPACE } from '@constants/theme'
import { useTrackPreview } from '@hooks/useTrackPreview'

const isCharacter = ({ kind }: Model): boolean => kind === 'character'

interface PackContentsProps {
  pack: Pack
}

export function PackContents({ pack }: PackContentsProps): ReactElement {
  const { t } = useTranslation()
  const preview = useTrackPreview()
  const models = pack.modelIds.map(MODELS.get)
  const modelTile = (model: Model): ReactElement => (
    <View key={model.id} style={[styles.tile, isCharacter(model) ? styles.character : styles.prop]}>
      <Picture path={model.picturePath} style={styles.portrait} />
      <View style={styles.name}>
        <FittedText type="tiny">{t(model.nameKey)}</FittedText>
      </View>
    </View>
  )
  return (
    <>
      <View style={styles.row}>
        {pack.worldIds.map(WORLDS.get).map((world) => (
          <Picture key={world.id} path={world.picturePath} style={[styles.tile, styles.world]}>
            <Pill label={t(world.nameKey)} icon={Globe} small style={styles.worldName} />
          </Picture>
        ))}
      </View>
      <View style={styles.row}>{models.filter(isCharacter).map(modelTile)}</View>
      <View style={[styles.row, styles.wrapping]}>
        {models.filter((model) => !isCharacter(model)).map(modelTile)}
      </View>
      <View style={styles.row}>
        {pack.trackIds.map(TRACKS.get).map(({ id, titleKey }) => (
          <Card
            key={id}
            label={t(titleKey)}
            role="switch"
            aria-checked={id === preview.playingId}
            selected={id === preview.playingId}
            silent
            onPress={() => preview.toggle(id)}
            style={styles.track}
          >
            <View style={styles.trackIcons}>
              <TrackIcon trackId={id} size={36} />
              <Icon shape={id === preview.playingId ? Square : Play} size={18} filled />
            </View>
            <Text type="small" centered style={styles.name}>
              {t(titleKey)}
            </Text>
          </Card>
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.s },
  wrapping: { flexWrap: 'wrap' },
  tile: {
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    borderWidth: OUTLINE,
    borderColor: COLORS.quiet,
    backgroundColor: COLORS.raised,
  },
  world: { flex: 1, height: 92, justifyContent: 'flex-end', alignItems: 'flex-start' },
  worldName: { maxWidth: '94%', margin: SPACE.xs },
  character: { flex: 1 },
  prop: { flexGrow: 1, flexBasis: '21%', maxWidth: '23.4%' },
  portrait: { height: 64 },
  name: { padding: 3 },
  track: { flex: 1 },
  trackIcons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingTop: SPACE.s,
  },
})
