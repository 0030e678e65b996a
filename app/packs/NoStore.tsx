import Store from 'lucide-react-native/icons/store'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { IconTile } from '@components/ui/IconTile'
import { Panel } from '@components/ui/Panel'
import { Text } from '@components/ui/Text'
import { SPACE } from '@constants/theme'

interface NoStoreProps {
  style?: StyleProp<ViewStyle>
}

export function NoStore({ style }: NoStoreProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Panel accent="brass" style={[styles.panel, style]}>
      <IconTile icon={Store} tone="brass" round />
      <View style={styles.words}>
        <Text role="status" color="brass">
          {t('packs.noStore')}
        </Text>
        <Text type="note" color="soft">
          {t('packs.noStoreHint')}
        </Text>
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.s },
  words: { flex: 1 },
})
