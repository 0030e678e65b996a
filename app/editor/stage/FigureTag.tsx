import Clock from 'lucide-react-native/icons/clock'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconTile } from '@components/ui/IconTile'
import { Press } from '@components/ui/Press'
import { MODELS } from '@config/catalog/models'
import { RADIUS, TARGET } from '@constants/theme'
import { useAppSelector } from '@hooks/useStore'
import type { CastMember } from '@modules/performance/cast'
import { selectOwnedPackIds } from '@state/selectors'
import { useEditor } from '../EditorContext'
import { figureOutline } from './figureOutline'
import { Pinned } from './Pinned'

interface FigureTagProps {
  member: CastMember
}

/**
 * Carries a figure's padlock or clock, and lets keyboards and screen readers select it. It lies
 * under the stage's gestures, so fingers never meet it.
 */
export function FigureTag({ member: { mark, weaponModelId } }: FigureTagProps): ReactElement {
  const { t } = useTranslation()
  const { select } = useEditor()
  const ownedPackIds = useAppSelector(selectOwnedPackIds)
  const isLocked = [mark.modelId, weaponModelId].some(
    (modelId) => modelId && !ownedPackIds.includes(MODELS.get(modelId).packId)
  )
  const name = t('editor.onStage', { name: t(MODELS.get(mark.modelId).nameKey) })
  return (
    <Pinned
      locate={(view, marks) => {
        const outline = figureOutline(view, marks, mark.id)
        return (
          outline && {
            x: outline.x - TARGET / 2,
            y: (outline.top + 2 * outline.bottom) / 3 - TARGET / 2,
          }
        )
      }}
    >
      <Press
        label={isLocked ? t('editor.lockedModel', { name }) : name}
        onPress={() => select(mark.id)}
        style={styles.tag}
      >
        {(isLocked || mark.startsOffstage) && (
          <IconTile
            icon={isLocked ? Lock : Clock}
            tone={isLocked ? 'brass' : 'blue'}
            size={30}
            round
          />
        )}
      </Press>
    </Pinned>
  )
}

const styles = StyleSheet.create({
  tag: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
})
