import MicOff from 'lucide-react-native/icons/mic-off'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Settings from 'lucide-react-native/icons/settings'
import Settings2 from 'lucide-react-native/icons/settings-2'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Bubble } from '@components/ui/Bubble'
import { Button } from '@components/ui/Button'
import { Face } from '@components/ui/Face'
import { IconTile } from '@components/ui/IconTile'
import { Text } from '@components/ui/Text'
import { SPACE } from '@constants/theme'
import { useServices } from '@context/ServicesContext'
import { useLayout } from '@hooks/useLayout'
import type { RecorderProblem } from './useRecorder'

interface MicrophoneHelpProps {
  problem: RecorderProblem
  onTryAgain(): void
}

export function MicrophoneHelp({ problem, onTryAgain }: MicrophoneHelpProps): ReactElement {
  const { t } = useTranslation()
  const { openSettings } = useServices().microphone
  const { isLandscape } = useLayout()
  const [showsSteps, setShowsSteps] = useState(false)

  return (
    <View style={[styles.help, isLandscape && styles.columns]}>
      <View style={styles.picture}>
        <Face modelId="zip" size={132} />
        <View style={styles.badge}>
          <IconTile icon={MicOff} tone="crimson" size={50} round />
        </View>
      </View>
      <View style={[styles.words, isLandscape && styles.column]}>
        <Text role="alert" type="title" centered>
          {t(`recorder.${problem}Title`)}
        </Text>
        {problem === 'denied' && showsSteps ? (
          <Bubble icon={Settings2} message={t('recorder.browserSteps')} />
        ) : (
          <Text type="prose" color="soft" centered>
            {t(`recorder.${problem}`)}
          </Text>
        )}
        {problem === 'denied' && !showsSteps ? (
          <Button
            label={t('recorder.openSettings')}
            icon={Settings}
            tone="crimson"
            size="medium"
            onPress={openSettings ?? (() => setShowsSteps(true))}
            style={styles.action}
          />
        ) : (
          <Button
            label={t('recorder.tryAgain')}
            icon={RotateCcw}
            tone="crimson"
            size="medium"
            onPress={onTryAgain}
            style={styles.action}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  help: { rowGap: SPACE.l, columnGap: SPACE.xl },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  picture: { alignSelf: 'center', paddingHorizontal: SPACE.m },
  badge: { position: 'absolute', right: 0, bottom: 0 },
  words: { gap: SPACE.s },
  action: { marginTop: SPACE.l },
})
