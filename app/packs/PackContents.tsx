import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TrackIcon } from '@components/TrackIcon'
import { Card } from '@components/ui/Card'
import { FittedText } from '@components/ui/FittedText'
import { Icon } from '@components/ui/Icon'
import { inRows } from '@components/ui/inRows'
import { Picture } from '@components/ui/Picture'
import { Text } from '@components/ui/Text'
import { MODELS } from '@config/catalog/models'
import { TRACKS } from '@config/catalog/tracks'
import type { Model, Pack } from '@config/types/content'
import { SPACE } from '@constants/theme'
import { useTrackPreview } from '@hooks/useTrackPreview'
import { PackWorlds, TILE } from './PackWorlds'

const COLUMNS = 4

/** A grid, if that leaves no hole. Otherwise the cast has one row, and the props another. */
function rowsOf(models: Model[]): Model[][] {
  if (models.length % COLUMNS === 0) return inRows(models, COLUMNS)
  const cast = models.filter(({ kind }) => kind === 'character')
  return [cast, models.filter((model) => !cast.includes(model))]
}

function ModelTile({ model }: { model: Model }): ReactElement {
  const { t } = useTranslation()
  const name = t(model.nameKey)
  const Name = /[ -]/.test(name) ? Text : FittedText
  return (
    <View style={TILE}>
      <Picture path={model.picturePath} style={styles.portrait} />
      <View style={styles.name}>
        <Name type="tiny" centered>
          {name}
        </Name>
      </View>
    </View>
  )
}

interface PackContentsProps {
  pack: Pack
}

export function PackContents({ pack }: PackContentsProps): ReactElement {
  const { t } = useTranslation()
  const preview = useTrackPreview()
  return (
    <>
      <PackWorlds pack={pack} named style={styles.worlds} />
      {rowsOf(pack.modelIds.map(MODELS.get)).map((models) => (
        <View key={models[0].id} style={[styles.row, styles.models]}>
          {models.map((model) => (
            <ModelTile key={model.id} model={model} />
          ))}
        </View>
      ))}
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
  worlds: { flexGrow: 3, minHeight: 80 },
  models: { flexGrow: 1 },
  portrait: { flexGrow: 1, minHeight: 60 },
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
