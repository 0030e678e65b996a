import Dices from 'lucide-react-native/icons/dices'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@components/ui/Button'
import { Confirm } from '@components/ui/Confirm'
import { Field } from '@components/ui/Field'
import { CRAWL_IDEAS } from '@config/catalog/titleIdeas'
import { TEXT_LIMITS } from '@config/limits'
import { useTitleForm } from './TitleForm'
import { useIdeas } from './useIdeas'
import { useWriting } from './useWriting'

const FIELDS = ['episode', 'heading', 'body'] as const

interface CrawlFieldsProps {
  isReadOnly: boolean
}

export function CrawlFields({ isReadOnly }: CrawlFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { crawl } = useTitleForm().values
  const write = useWriting('crawl')
  const nextIdea = useIdeas(CRAWL_IDEAS)
  const [isAsking, setAsking] = useState(false)

  const wordsOf = (idea: string, field: string): string => t(`titleIdeas.crawls.${idea}.${field}`)

  function takeIdea(): void {
    const idea = nextIdea()
    const words = Object.fromEntries(FIELDS.map((field) => [field, wordsOf(idea, field)]))
    write((before) => ({ ...before, ...words }))
    setAsking(false)
  }

  function handleIdea(): void {
    const hasOwnWords = FIELDS.some(
      (field) =>
        crawl[field].trim() && !CRAWL_IDEAS.some((idea) => wordsOf(idea, field) === crawl[field])
    )
    if (hasOwnWords) setAsking(true)
    else takeIdea()
  }

  return (
    <>
      {FIELDS.map((field) => (
        <Field
          key={field}
          label={t(`titleEditor.${field}`)}
          value={crawl[field]}
          limit={TEXT_LIMITS[field]}
          multiline={field === 'body'}
          readOnly={isReadOnly}
          onChangeText={(text) => write((before) => ({ ...before, [field]: text }))}
          style={field === 'body' && styles.body}
        />
      ))}
      <Button
        label={t('titleEditor.idea')}
        icon={Dices}
        disabled={isReadOnly}
        onPress={handleIdea}
        style={styles.idea}
      />
      {isAsking && (
        <Confirm
          title={t('titleEditor.swapTitle')}
          message={t('titleEditor.swapMessage')}
          confirmLabel={t('titleEditor.swap')}
          icon={Dices}
          onConfirm={takeIdea}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  body: { flexGrow: 1 },
  idea: { marginVertical: 4 },
})
