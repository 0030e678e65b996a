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
import { clamp } from '@modules/math/scalar'
import type { CastMember } from '@modules/performance/cast'
import { selectOwnedPackIds } from '@state/selectors'
import { useEditor } from '../EditorContext'
import { figureOutline } from './figureOutline'
import { Pinned } from './Pinned'
import { useStage } from './StageContext'

interface FigureTagProps {
  member: CastMember
}

/**
 * Carries a figure's padlock or clock, and lets keyboards and screen readers select it. It lies
 * under the stage's gestures, so fingers never meet it, and waits at the border while its figure
 * is out of view.
 */
export function FigureTag({ member: { mark, weaponModelId } }: FigureTagProps): ReactElement {
  const { t } = useTranslation()
  const { select } = useEditor()
  const { left, top, width, height } = useStage().layout.stage
  const ownedPackIds = useAppSelector(selectOwnedPackIds)
  const isLocked = [mark.modelId, weaponModelId].some(
    (modelId) => modelId && !ownedPackIds.includes(MODELS.get(modelId).packId)
  )
  const name = t('editor.onStage', { name: t(MODELS.get(mark.modelId).nameKey) })
  return (
    <Pinned
      locate={(view, marks) => {
        const outline = figureOutline(view, marks, mark.id)
        if (!outline) return null
        const waist = (outline.top + 2 * outline.bottom) / 3
        return {
          x: clamp(outline.x - TARGET / 2, left, left + width - TARGET),
          y: clamp(waist - TARGET / 2, top, top + height - TARGET),
        }
      }}
    >
      <Press
        label={isLocked ? t('editor.lockedModel', { name }) : name}
        onPress={() => select(mark.id)}
        // Or VoiceOver taps the screen here, and the stage gets it.
        onAccessibilityTap={() => select(mark.id)}
        style={styles.tag}
      >
        {isLocked ? (
          <IconTile icon={Lock} tone="brass" size={24} round />
        ) : (
          mark.startsOffstage && <IconTile icon={Clock} tone="blue" size={24} round />
        )}
      </Press>
    </Pinned>
  )
}

const styles = StyleSheet.create({
  tag: { alignItems: 'flex-end', justifyContent: 'flex-end', borderRadius: RADIUS.round },
})
