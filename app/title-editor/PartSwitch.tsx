import Eye from 'lucide-react-native/icons/eye'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@components/ui/Icon'
import { Text } from '@components/ui/Text'
import { Toggle } from '@components/ui/Toggle'
import { SPACE } from '@constants/theme'
import { isShown, withShown } from '@modules/scene/titles'
import type { TitlePart } from '@modules/titles/roll'
import { useTitleForm } from './TitleForm'

interface PartSwitchProps {
  part: TitlePart
  isReadOnly: boolean
}

export function PartSwitch({ part, isReadOnly }: PartSwitchProps): ReactElement {
  const { t } = useTranslation()
  const { values, setValues } = useTitleForm()
  const label = t(`titleEditor.show.${part}`)
  return (
    <View>
      <View style={styles.row}>
        <Icon shape={isReadOnly ? Lock : Eye} color="brass" />
        <Text aria-hidden style={styles.label}>
          {label}
        </Text>
        <Toggle
          label={label}
          value={isShown(values, part)}
          disabled={isReadOnly}
          onChange={(enabled) => void setValues(withShown(values, part, enabled))}
        />
      </View>
      {isReadOnly && (
        <Text type="note" color="brass">
          {t('rules.readOnly')}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  label: { flex: 1 },
})
