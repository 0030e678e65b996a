import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { IconTile } from '@components/ui/IconTile'
import { Text } from '@components/ui/Text'
import { PACKS } from '@config/catalog/packs'
import { SPACE } from '@constants/theme'
import { useAppSelector } from '@hooks/useStore'
import { missingPackIds } from '@modules/scene/ownership'
import { selectOwnedPackIds } from '@state/selectors'
import { useEditor } from '../EditorContext'

/** Stands in for the palette, from which a read-only scene could take nothing. */
export function ReadOnlyNotice(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const packIds = missingPackIds(useEditor().scene, useAppSelector(selectOwnedPackIds))
  const names = packIds.map((packId) => t(PACKS.get(packId).nameKey)).join(', ')
  return (
    <View style={styles.notice}>
      <View style={styles.reason}>
        <IconTile icon={Lock} tone="brass" size={48} round />
        <Text role="alert" style={styles.words}>
          {t('editor.readOnly', { names })}
        </Text>
      </View>
      <Button
        label={t('editor.restore')}
        tone="brass"
        onPress={() => navigation.navigate('PackDetail', { packId: packIds[0] })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flex: 1, justifyContent: 'center', gap: SPACE.m, paddingHorizontal: SPACE.l },
  reason: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
})
