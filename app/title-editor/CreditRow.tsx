import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Field } from '@components/ui/Field'
import { Tool } from '@components/ui/Tool'
import { TEXT_LIMITS } from '@config/limits'
import { SPACE, TARGET } from '@constants/theme'
import { useTitleForm } from './TitleForm'
import { useWriting } from './useWriting'

export const CREDIT_COLUMNS = [
  { field: 'role', flex: 4 },
  { field: 'name', flex: 5 },
] as const

interface CreditRowProps {
  rowKey: string
  handle: ReactElement
  isReadOnly: boolean
}

/** Reads its words from the form: the list passes props on a render late, which would move the caret. */
export function CreditRow({ rowKey, handle, isReadOnly }: CreditRowProps): ReactElement | null {
  const { t } = useTranslation()
  const { credits } = useTitleForm().values
  const write = useWriting('credits')
  const row = credits.findIndex(({ key }) => key === rowKey) + 1
  if (row === 0) return null

  return (
    <View style={styles.row}>
      {handle}
      <View style={styles.fields}>
        {CREDIT_COLUMNS.map(({ field, flex }) => (
          <Field
            key={field}
            compact
            label={t(`titleEditor.${field}Of`, { row })}
            value={credits[row - 1][field]}
            limit={TEXT_LIMITS[field]}
            readOnly={isReadOnly}
            // A browser would offer the child's real name.
            autoComplete="off"
            onChangeText={(text) =>
              write((rows) =>
                rows.map((entry) => (entry.key === rowKey ? { ...entry, [field]: text } : entry))
              )
            }
            style={{ flex }}
          />
        ))}
      </View>
      <Tool
        fitted
        label={t('common.delete')}
        aria-label={t('titleEditor.deleteRow', { row })}
        icon={Trash}
        color="danger"
        disabled={isReadOnly}
        onPress={() => write((rows) => rows.filter(({ key }) => key !== rowKey))}
        style={styles.delete}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fields: { flex: 1, flexDirection: 'row', gap: SPACE.xs },
  delete: { width: TARGET },
})
