import BookOpen from 'lucide-react-native/icons/book-open'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { IconTile } from '@components/ui/IconTile'
import { Sheet } from '@components/ui/Sheet'
import { STORIES } from '@config/catalog/stories'
import type { Story } from '@config/types/story'
import { SPACE } from '@constants/theme'
import { useServices } from '@context/ServicesContext'
import { useSound } from '@context/SoundContext'
import { useLayout } from '@hooks/useLayout'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { tellStory } from '@modules/stories/tellStory'
import { selectSettings } from '@state/selectors'
import { keepMoves } from '@state/workflows/moves'
import { useEditor } from '../EditorContext'
import { StoryCard } from './StoryCard'

/** On an empty stage, a whole scene to start from. It is one step of Undo. */
export function StoryOffer(): ReactElement | null {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const sound = useSound()
  const { system } = useServices()
  const { isLandscape } = useLayout()
  const { locale } = useAppSelector(selectSettings)
  const { scene, readOnly } = useEditor()
  const [step, setStep] = useState<'offering' | 'picking' | 'staging'>('offering')

  async function handlePick(story: Story): Promise<void> {
    setStep('staging')
    const told = tellStory(story, scene, {
      locale,
      translate: (key, values) => t(key, values),
      newId: system.newId,
    })
    const isKept = await dispatch(
      keepMoves(scene.id, told.performance, ({ title, thumbnailPath }) => ({
        ...told.scene,
        title,
        thumbnailPath,
      }))
    )
    if (isKept) sound.playEffect('success')
    setStep('offering')
  }

  if (readOnly || scene.placements.length > 0) return null
  return (
    <>
      <Button
        label={t('starters.offer')}
        icon={WandSparkles}
        tone="brass"
        size="medium"
        busy={step === 'staging'}
        onPress={() => setStep('picking')}
        style={styles.offer}
      />
      {step === 'picking' && (
        <Sheet
          title={t('starters.pick')}
          leading={<IconTile icon={BookOpen} tone="brass" size={44} round />}
          onClose={() => setStep('offering')}
        >
          <View style={[styles.stories, isLandscape && styles.sideBySide]}>
            {STORIES.all
              .filter(({ worldId }) => worldId === scene.worldId)
              .map((story) => (
                <StoryCard
                  key={story.id}
                  story={story}
                  onPress={() => void handlePick(story)}
                  style={isLandscape && styles.half}
                />
              ))}
          </View>
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  offer: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: SPACE.xl },
  stories: { gap: SPACE.m },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
})
