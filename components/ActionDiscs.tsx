import Footprints from 'lucide-react-native/icons/footprints'
import Rocket from 'lucide-react-native/icons/rocket'
import Sword from 'lucide-react-native/icons/sword'
import Zap from 'lucide-react-native/icons/zap'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { type Action, ACTIONS } from '@config/types/content'
import { SPACE } from '@constants/theme'
import { Tumble } from './Tumble'
import { Disc } from './ui/Disc'
import type { IconShape } from './ui/Icon'

export const ACTION_ICONS: Record<Action, IconShape> = {
  walk: Footprints,
  fire: Zap,
  swing: Sword,
  fly: Rocket,
  fall: Tumble,
}

interface ActionDiscsProps {
  onAction(action: Action): void
  size: number
  disabled?: boolean
}

export function ActionDiscs({ onAction, size, disabled }: ActionDiscsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      {ACTIONS.map((action) => (
        <Disc
          key={action}
          label={t(`actions.${action}`)}
          icon={ACTION_ICONS[action]}
          tone={action}
          size={size}
          silent
          live="down"
          disabled={disabled}
          onPress={() => onAction(action)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    gap: SPACE.xs,
    pointerEvents: 'box-none',
  },
})
