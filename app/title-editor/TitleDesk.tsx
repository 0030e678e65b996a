import Award from 'lucide-react-native/icons/award'
import Check from 'lucide-react-native/icons/check'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import { Button } from '@components/ui/Button'
import { Panel } from '@components/ui/Panel'
import { Screen, ScreenHeader } from '@components/ui/Screen'
import { Segmented } from '@components/ui/Segmented'
import { useFocusInView } from '@components/ui/useFocusInView'
import { Rescaled, Unscaled } from '@components/WindowScale'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { PICTURE_ASPECT } from '@modules/cameras/projection'
import type { TitlePart } from '@modules/titles/roll'
import { CrawlFields } from './CrawlFields'
import { CreditFields } from './CreditFields'
import { PartSwitch } from './PartSwitch'
import { useTitleForm } from './TitleForm'
import { TitlePreview } from './TitlePreview'

/** The header, the switch between the parts, and the gaps round them. */
const ABOVE_PREVIEW = 156
const HEADER_WIDTH = 320

const PARTS = [
  { value: 'crawl', icon: ScrollText },
  { value: 'credits', icon: Award },
] as const

interface TitleDeskProps {
  isReadOnly: boolean
}

/** In portrait the preview scrolls away with the form, which leaves the fields room above a keyboard. */
export function TitleDesk({ isReadOnly }: TitleDeskProps): ReactElement {
  const { t } = useTranslation()
  const { isLandscape, height, insets } = useLayout()
  const widestPreview = (height - insets.top - insets.bottom - ABOVE_PREVIEW) * PICTURE_ASPECT
  const { submitForm } = useTitleForm()
  const [part, setPart] = useState<TitlePart>('crawl')
  const scrollRef = useAnimatedRef<Animated.ScrollView>()
  const focusInView = useFocusInView(scrollRef)

  const overview = (
    <>
      <Segmented<TitlePart>
        label={t('titleEditor.title')}
        options={PARTS.map((option) => ({ ...option, label: t(`titleEditor.${option.value}`) }))}
        value={part}
        onChange={setPart}
      />
      <TitlePreview key={part} part={part} />
    </>
  )

  return (
    <Screen style={isLandscape && styles.sideBySide}>
      <View
        style={isLandscape && [styles.side, { maxWidth: Math.max(widestPreview, HEADER_WIDTH) }]}
      >
        <ScreenHeader
          title={t('titleEditor.title')}
          action={
            <Button label={t('common.done')} icon={Check} tone="crimson" onPress={submitForm} />
          }
        />
        {isLandscape && overview}
      </View>
      <Unscaled enabled={part === 'credits'}>
        <Animated.ScrollView
          ref={scrollRef}
          {...focusInView}
          // Or iOS leaves the story field under the keyboard.
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          {!isLandscape && (
            <Rescaled>
              <View style={styles.overview}>{overview}</View>
            </Rescaled>
          )}
          <Panel style={styles.form}>
            <Rescaled>
              <PartSwitch part={part} isReadOnly={isReadOnly} />
            </Rescaled>
            {part === 'crawl' ? (
              <CrawlFields isReadOnly={isReadOnly} />
            ) : (
              <CreditFields isReadOnly={isReadOnly} scrollRef={scrollRef} />
            )}
          </Panel>
        </Animated.ScrollView>
      </Unscaled>
    </Screen>
  )
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  side: { flex: 1, gap: SPACE.m },
  overview: { gap: SPACE.m },
  // It reaches past the gutter, so that it doesn't clip the panel's glow.
  scroll: { flex: 1, margin: -SPACE.m, marginTop: -SPACE.xs },
  content: { flexGrow: 1, gap: SPACE.m, padding: SPACE.m, paddingTop: SPACE.xs },
  form: { flexGrow: 1, gap: SPACE.s, paddingTop: SPACE.xs },
})
