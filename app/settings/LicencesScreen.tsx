import { FlashList } from '@shopify/flash-list'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@components/ui/Icon'
import { Press } from '@components/ui/Press'
import { Row } from '@components/ui/Row'
import { Screen } from '@components/ui/Screen'
import { Dialog } from '@components/ui/Sheet'
import { Text } from '@components/ui/Text'
import { CREDITED_WORKS, type LicenceNotice } from '@config/creditedWorks'
import { RADIUS, SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { useScaledList } from '@hooks/useScaledList'

const PACKAGES: LicenceNotice[] = require('@assets/licences.json')
const NOTICES = [...CREDITED_WORKS, ...PACKAGES]

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation()
  const [opened, setOpened] = useState<LicenceNotice | null>(null)
  const columns = useLayout().isLandscape ? 2 : 1
  const scaledList = useScaledList(columns)
  return (
    <Screen title={t('settings.licences')}>
      <FlashList
        data={NOTICES}
        keyExtractor={({ name }) => name}
        numColumns={columns}
        {...scaledList}
        style={styles.list}
        ListHeaderComponent={
          <Text type="prose" style={styles.spaced}>
            {t('licences.intro')}
          </Text>
        }
        renderItem={({ item }) => (
          <Press label={item.name} onPress={() => setOpened(item)} style={styles.spaced}>
            <Row>
              <View style={styles.words}>
                <Text type="small">{item.name}</Text>
                <Text type="tiny" color="soft">
                  {item.licence}
                </Text>
              </View>
              <Icon shape={ChevronRight} />
            </Row>
          </Press>
        )}
      />
      {opened && (
        <Dialog title={opened.name} onClose={() => setOpened(null)}>
          <View tabIndex={0}>
            <Text selectable type="note" color="soft">
              {opened.text}
            </Text>
          </View>
        </Dialog>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { margin: -SPACE.xs, marginBottom: -SPACE.m },
  spaced: { margin: SPACE.xs, borderRadius: RADIUS.button },
  words: { flex: 1, paddingLeft: SPACE.xs },
})
