import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { Card } from '@components/ui/Card'
import { FittedText } from '@components/ui/FittedText'
import { IconTile } from '@components/ui/IconTile'
import { Picture } from '@components/ui/Picture'
import type { Model } from '@config/types/content'
import { COLORS } from '@constants/theme'
import { useServices } from '@context/ServicesContext'
import { useLayout } from '@hooks/useLayout'
import { addPlacement, findPlacement, freeHand, handWeapon } from '@modules/scene/placements'
import type { ViewSize } from '@stage/types'
import { useEditor } from '../EditorContext'
import { placing } from '../stage/figureDrags'
import { useStage } from '../stage/StageContext'
import { useStageDrag } from '../stage/useStageDrag'
import { useEdit } from '../useEdit'

/** Along the palette a drag scrolls it, so only a mouse gets this far. */
const ALONG: [number, number] = [-40, 40]

interface CardFaceProps extends Pick<Model, 'picturePath'> {
  name: string
  locked: boolean
}

/** Memoised, since every card renders again at each edit. */
const CardFace = memo(function CardFace({
  picturePath,
  name,
  locked,
}: CardFaceProps): ReactElement {
  const [firstWord, ...otherWords] = name.replace('-', '- ').split(' ')
  return (
    <>
      <Picture path={picturePath} style={styles.picture}>
        {locked && (
          <View style={styles.veil}>
            <IconTile icon={Lock} tone="brass" size={26} round />
          </View>
        )}
      </Picture>
      <View style={styles.name}>
        <FittedText type="tiny">{firstWord}</FittedText>
        {otherWords.length > 0 && <FittedText type="tiny">{otherWords.join(' ')}</FittedText>}
      </View>
    </>
  )
})

interface ModelCardProps {
  model: Model
  locked: boolean
  size: ViewSize
}

export function ModelCard({ model, locked, size }: ModelCardProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { system } = useServices()
  const { isLandscape } = useLayout()
  const { scene, selectedId, select } = useEditor()
  const { view, layout, preload } = useStage()
  const edit = useEdit()
  const name = t(model.nameKey)

  const { pan, unlessDragged } = useStageDrag(`card-${model.id}`, () => {
    if (!view) return null
    preload(model.id)
    const place = placing(view, scene, system.newId(), model.id)
    return (point) =>
      point.x > layout.dock.left && point.y > layout.dock.top ? null : place(point)
  })

  function handlePress(): void {
    if (locked) return navigation.navigate('PackDetail', { packId: model.packId })
    const id = system.newId()
    const holderId = model.kind === 'weapon' ? freeHand(scene, selectedId) : null
    const isPlaced = edit((before) => {
      const added = addPlacement(before, id, model.id)
      return holderId ? handWeapon(added, id, holderId) : added
    }, 'place')
    if (isPlaced) select(holderId ?? id)
  }

  return (
    <GestureDetector
      gesture={(isLandscape ? pan.activeOffsetY(ALONG) : pan.activeOffsetX(ALONG)).enabled(!locked)}
      touchAction={isLandscape ? 'pan-y' : 'pan-x'}
    >
      <View collapsable={false}>
        <Card
          label={locked ? t('editor.lockedModel', { name }) : name}
          silent={!locked}
          selected={findPlacement(scene, selectedId)?.modelId === model.id}
          onPress={unlessDragged(handlePress)}
          style={size}
        >
          <CardFace picturePath={model.picturePath} name={name} locked={locked} />
        </Card>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  picture: { flex: 1, pointerEvents: 'none' },
  veil: { flex: 1, padding: 3, backgroundColor: `${COLORS.raised}8C` },
  name: { padding: 3, pointerEvents: 'none' },
})
