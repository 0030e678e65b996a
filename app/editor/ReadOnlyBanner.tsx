import { useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@components/ui/Button'
import { IconTile } from '@components/ui/IconTile'
import { Panel } from '@components/ui/Panel'
import { Text } from '@components/ui/Text'
import { PACKS } from '@config/catalog/packs'
import { SPACE } from '@constants/theme'
import { useAppSelector } from '@hooks/useStore'
import { missingPackIds } from '@modules/scene/ownership'
import { selectOwnedPackIds } from '@state/selectors'
import { useEditor } from './EditorContext'

export function ReadOnlyBanner(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const packIds = missingPackIds(useEditor().scene, useAppSelector(selectOwnedPackIds))
  const names = packIds.map((packId) => t(PACKS.get(packId).nameKey)).join(', ')
  return (
    <Panel role="alert" accent="brass" style={styles.banner}>
      <IconTile icon={Lock} tone="brass" round />
      <Text type="small" style={styles.half}>
        {t('editor.readOnly', { names })}
      </Text>
      <Button
        label={t('editor.restore')}
        tone="brass"
        onPress={() => navigation.navigate('PackDetail', { packId: packIds[0] })}
        style={styles.half}
      />
    </Panel>
  )
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  half: { flex: 1 },
})
