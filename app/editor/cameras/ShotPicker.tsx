import Expand from 'lucide-react-native/icons/expand'
import ScanFace from 'lucide-react-native/icons/scan-face'
import UsersRound from 'lucide-react-native/icons/users-round'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ViewStyle } from 'react-native'
import type { IconShape } from '@components/ui/Icon'
import { Segmented } from '@components/ui/Segmented'
import { type Shot, SHOTS } from '@config/types/scene'
import { chooseShot } from '@modules/scene/cameras'
import { useEditor } from '../EditorContext'
import { useStage } from '../stage/StageContext'
import { useEdit } from '../useEdit'

const ICONS: Record<Shot, IconShape> = { wide: Expand, close: ScanFace, shoulder: UsersRound }
const ROOM_FOR_ICONS = 340

interface ShotPickerProps {
  style: ViewStyle
}

export function ShotPicker({ style }: ShotPickerProps): ReactElement {
  const { t } = useTranslation()
  const { cameras, activeCamera } = useEditor().scene
  const isNarrow = useStage().layout.shelf.width < ROOM_FOR_ICONS
  const edit = useEdit()
  return (
    <Segmented
      label={t('editor.cameras.shot')}
      options={SHOTS.map((value) => ({
        value,
        label: t(`editor.cameras.${value}`),
        icon: isNarrow ? undefined : ICONS[value],
      }))}
      value={cameras[activeCamera - 1].shot}
      onChange={(shot) => edit((scene) => chooseShot(scene, activeCamera, shot))}
      style={style}
    />
  )
}
