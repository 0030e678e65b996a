import Check from 'lucide-react-native/icons/check'
import Delete from 'lucide-react-native/icons/delete'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { Tool } from '@components/ui/Tool'
import { SPACE } from '@constants/theme'

const ROWS = ['123', '456', '789']

interface KeypadProps {
  /** Keys are named as on a keyboard: a digit, `Backspace` or `Enter`. */
  onKey(key: string): void
}

export function Keypad({ onKey }: KeypadProps): ReactElement {
  const { t } = useTranslation()
  const digit = (key: string): ReactElement => (
    <Button key={key} label={key} size="large" onPress={() => onKey(key)} style={styles.key} />
  )
  return (
    <View style={styles.keypad}>
      {ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map(digit)}
        </View>
      ))}
      <View style={styles.row}>
        <Tool
          label={t('gate.erase')}
          icon={Delete}
          tone="raised"
          fitted
          onPress={() => onKey('Backspace')}
          style={styles.key}
        />
        {digit('0')}
        <Tool
          label={t('common.ok')}
          icon={Check}
          tone="crimson"
          fitted
          onPress={() => onKey('Enter')}
          style={styles.key}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  keypad: { gap: SPACE.s },
  row: { flexDirection: 'row', gap: SPACE.s },
  key: { flex: 1, minHeight: 56, paddingHorizontal: SPACE.xs },
})
