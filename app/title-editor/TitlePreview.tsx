import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { type ReactElement, useDeferredValue, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TitlesView } from '@components/titles/TitlesView'
import { Panel } from '@components/ui/Panel'
import { Pill } from '@components/ui/Pill'
import { Text } from '@components/ui/Text'
import { OUTLINE, RADIUS, SPACE } from '@constants/theme'
import { PICTURE_ASPECT } from '@modules/cameras/projection'
import { hasWords, isShown, withShown } from '@modules/scene/titles'
import type { TitlePart } from '@modules/titles/roll'
import { useTitleForm } from './TitleForm'

interface TitlePreviewProps {
  part: TitlePart
}

export function TitlePreview({ part }: TitlePreviewProps): ReactElement {
  const { t } = useTranslation()
  // Laying out a long crawl must not hold up typing.
  const values = useDeferredValue(useTitleForm().values)
  const titles = useMemo(() => withShown(values, part, true), [values, part])
  const isBlank = !hasWords(values, part)
  const isLeftOut = !isBlank && !isShown(values, part)

  return (
    <Panel accent={isLeftOut ? 'quiet' : 'brass'} style={styles.frame}>
      <View style={styles.picture}>
        <TitlesView loop titles={titles} part={part} style={isLeftOut && styles.leftOut} />
        {isBlank && (
          <Text type="heading" color="brass" centered style={styles.invitation}>
            {t(`titleEditor.blank.${part}`)}
          </Text>
        )}
        <Pill
          small
          icon={isLeftOut ? EyeOff : Eye}
          label={t(isLeftOut ? 'titleEditor.off' : 'titleEditor.preview')}
          style={styles.badge}
        />
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  frame: { padding: 0 },
  picture: {
    aspectRatio: PICTURE_ASPECT,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.panel - OUTLINE,
  },
  leftOut: { opacity: 0.6 },
  invitation: { paddingHorizontal: SPACE.xl * 2 },
  badge: { position: 'absolute', top: SPACE.s, right: SPACE.s },
})
