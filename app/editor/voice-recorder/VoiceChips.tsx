import Check from 'lucide-react-native/icons/check'
import Smile from 'lucide-react-native/icons/smile'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Face } from '@components/ui/Face'
import { Fill } from '@components/ui/Fill'
import { FittedText } from '@components/ui/FittedText'
import { Icon } from '@components/ui/Icon'
import { IconTile } from '@components/ui/IconTile'
import { Press } from '@components/ui/Press'
import { MODELS } from '@config/catalog/models'
import { VOICE_FILTERS, type VoiceFilter } from '@config/types/scene'
import { COLORS, RADIUS, SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { Heading } from '../Heading'

/** The first character who would sound like that. */
function modelFor(filter: VoiceFilter): string | undefined {
  return MODELS.all.find((model) => model.kind === 'character' && model.role === filter)?.id
}

interface VoiceChipsProps {
  value: VoiceFilter
  onChange(filter: VoiceFilter): void
}

export function VoiceChips({ value, onChange }: VoiceChipsProps): ReactElement {
  const { t } = useTranslation()
  const faceSize = useLayout().isLandscape ? 44 : 58
  return (
    <View style={styles.voices}>
      <Heading icon={WandSparkles} title={t('voices.pick')} />
      <View role="radiogroup" aria-label={t('voices.pick')} style={styles.row}>
        {VOICE_FILTERS.map((filter) => {
          const isChosen = filter === value
          const modelId = modelFor(filter)
          return (
            <Press
              key={filter}
              label={t(`voices.${filter}`)}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(filter)}
              style={styles.chip}
            >
              <Fill tone={isChosen ? 'blue' : 'raised'} radius={RADIUS.button} glowing={isChosen} />
              {modelId ? (
                <Face modelId={modelId} size={faceSize} />
              ) : (
                <IconTile icon={Smile} tone="dark" size={faceSize} round />
              )}
              <FittedText type="small">{t(`voices.${filter}`)}</FittedText>
              {isChosen && (
                <View style={styles.tick}>
                  <Icon shape={Check} size={16} color="ink" />
                </View>
              )}
            </Press>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  voices: { gap: 10 },
  row: { flexDirection: 'row', gap: SPACE.s },
  chip: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
  tick: {
    position: 'absolute',
    top: -6,
    right: -4,
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.white,
  },
})
