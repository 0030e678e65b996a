import { move } from 'formik'
import Dices from 'lucide-react-native/icons/dices'
import Plus from 'lucide-react-native/icons/plus'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ReorderList } from '@components/ReorderList'
import { Button } from '@components/ui/Button'
import { Icon } from '@components/ui/Icon'
import { Text } from '@components/ui/Text'
import { CREDIT_IDEAS } from '@config/catalog/titleIdeas'
import { MAX_CREDIT_ROWS } from '@config/limits'
import { Rescaled } from '@components/WindowScale'
import { SPACE, TARGET } from '@constants/theme'
import { useServices } from '@context/ServicesContext'
import { CREDIT_COLUMNS, CreditRow } from './CreditRow'
import { type CreditEntry, useTitleForm } from './TitleForm'
import { useIdeas } from './useIdeas'
import { useWriting } from './useWriting'

interface CreditFieldsProps extends Pick<ComponentProps<typeof ReorderList>, 'scrollRef'> {
  isReadOnly: boolean
}

export function CreditFields({ isReadOnly, scrollRef }: CreditFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { system } = useServices()
  const { credits } = useTitleForm().values
  const write = useWriting('credits')
  const nextIdea = useIdeas(CREDIT_IDEAS)
  const isFull = credits.length >= MAX_CREDIT_ROWS
  const emptyRow = credits.find(({ role, name }) => !role && !name)

  function addRow(role: string, name: string): void {
    write((rows) => [...rows, { key: system.newId(), role, name }].slice(0, MAX_CREDIT_ROWS))
  }

  function handleIdea(): void {
    const idea = `titleIdeas.credits.${nextIdea()}`
    const [role, name] = [t(`${idea}.role`), t(`${idea}.name`)]
    if (!emptyRow) return addRow(role, name)
    write((rows) => rows.map((row) => (row.key === emptyRow.key ? { ...row, role, name } : row)))
  }

  return (
    <>
      {credits.length > 0 && (
        <View style={styles.table}>
          <Rescaled>
            <View aria-hidden style={styles.columns}>
              {CREDIT_COLUMNS.map(({ field, flex }) => (
                <Text key={field} type="small" style={{ flex }}>
                  {t(`titleEditor.${field}`)}
                </Text>
              ))}
            </View>
          </Rescaled>
          <ReorderList
            items={credits}
            keyOf={({ key }) => key}
            nameOf={({ role, name }, index) =>
              role || name || t('titleEditor.row', { row: index + 1 })
            }
            renderRow={({ key }, handle) => (
              <Rescaled>
                <CreditRow rowKey={key} handle={handle} isReadOnly={isReadOnly} />
              </Rescaled>
            )}
            onMove={(from, to) => write((rows) => move(rows, from, to) as CreditEntry[])}
            scrollRef={scrollRef}
            disabled={isReadOnly}
          />
        </View>
      )}
      <Rescaled>
        <View style={styles.hint}>
          <Icon shape={ShieldCheck} color="brass" size={26} />
          <Text type="note" color="brass" style={styles.hintWords}>
            {t('titleEditor.nickname')}
          </Text>
        </View>
      </Rescaled>
      <View style={styles.foot}>
        <Rescaled>
          <Button
            label={t('titleEditor.addRow', { rows: credits.length, limit: MAX_CREDIT_ROWS })}
            icon={Plus}
            disabled={isReadOnly || isFull}
            onPress={() => addRow('', '')}
          />
          <Button
            label={t('titleEditor.idea')}
            icon={Dices}
            disabled={isReadOnly || (isFull && !emptyRow)}
            onPress={handleIdea}
            style={styles.idea}
          />
        </Rescaled>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  table: { marginHorizontal: -SPACE.s, gap: SPACE.xs },
  columns: { flexDirection: 'row', gap: SPACE.m, paddingHorizontal: TARGET + SPACE.xs },
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, padding: SPACE.xs },
  hintWords: { flex: 1 },
  foot: { marginTop: 'auto' },
  idea: { marginTop: SPACE.m, marginBottom: SPACE.xs },
})
