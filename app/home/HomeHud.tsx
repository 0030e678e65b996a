import Package from 'lucide-react-native/icons/package'
import Plus from 'lucide-react-native/icons/plus'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Disc } from '@components/ui/Disc'
import { Hud } from '@components/ui/Panel'
import { Tool } from '@components/ui/Tool'
import type { Destinations } from './destinations'

export const HUD_HEIGHT = 96

export function HomeHud({ onNewScene, onPacks, onSettings }: Destinations): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.frame}>
      <Hud style={styles.bar}>
        <Tool label={t('home.packs')} icon={Package} onPress={onPacks} style={styles.tool} />
        <Tool label={t('home.settings')} icon={Settings} onPress={onSettings} style={styles.tool} />
      </Hud>
      <Disc
        label={t('home.newScene')}
        icon={Plus}
        tone="crimson"
        size={HUD_HEIGHT}
        crowned
        onPress={onNewScene}
        style={styles.disc}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { height: HUD_HEIGHT, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  bar: { gap: HUD_HEIGHT },
  tool: { flex: 1 },
  disc: { position: 'absolute', top: 0, alignSelf: 'center' },
})
