import MessageCircleMore from 'lucide-react-native/icons/message-circle-more'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Face } from '@components/ui/Face'
import { Fill } from '@components/ui/Fill'
import { FittedText } from '@components/ui/FittedText'
import { Icon } from '@components/ui/Icon'
import { Press } from '@components/ui/Press'
import { Text } from '@components/ui/Text'
import { RADIUS, SPACE } from '@constants/theme'
import type { Director } from '@modules/directing/director'
import { nextCue } from '@modules/directing/pass'
import { useDirected } from './useDirected'

interface NextLineButtonProps {
  director: Director
  shape: 'wide' | 'small' | 'tall'
}

/** Nothing, unless the scene's lines wait for it. */
export function NextLineButton({ director, shape }: NextLineButtonProps): ReactElement | null {
  const { t } = useTranslation()
  const { scene, captions } = director.engine.take
  const cue = useDirected(director, () => nextCue(director.pass, scene, director.actionMs()))
  if (scene.cueMode !== 'manual' || scene.cues.length === 0) return null

  const shown = cue ?? scene.cues[scene.cues.length - 1]
  const speaker = scene.placements.find(({ id }) => id === shown.placementId)
  const count = `${scene.cues.indexOf(shown) + 1}/${scene.cues.length}`
  const label = t('perform.nextLine')
  return (
    <Press
      label={label}
      live="down"
      silent
      disabled={!cue}
      onPress={() => director.nextLine()}
      style={[styles.button, styles[shape]]}
    >
      <Fill tone="brass" radius={RADIUS.large} lip glowing />
      <Face modelId={speaker?.modelId} size={shape === 'wide' ? 48 : 36} />
      {shape === 'wide' ? (
        <>
          <View style={styles.words}>
            <Text type="title" color="ink">
              {label}
            </Text>
            <Text type="small" color="ink" numberOfLines={1}>
              {[count, captions[shown.id]].filter(Boolean).join(' · ')}
            </Text>
          </View>
          <Icon shape={MessageCircleMore} size={30} color="ink" />
        </>
      ) : (
        <View style={shape === 'tall' ? styles.stackedWords : styles.words}>
          <FittedText type="heading" color="ink">
            {label}
          </FittedText>
          <FittedText type="small" color="ink">
            {count}
          </FittedText>
        </View>
      )}
    </Press>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: 6,
    borderRadius: RADIUS.large,
  },
  wide: { gap: SPACE.m, paddingHorizontal: SPACE.m },
  small: { width: 124 },
  tall: { flexDirection: 'column', alignSelf: 'stretch' },
  words: { flex: 1 },
  stackedWords: { alignSelf: 'stretch' },
})
