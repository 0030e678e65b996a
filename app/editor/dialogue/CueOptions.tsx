import Captions from 'lucide-react-native/icons/captions'
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@components/ui/Icon'
import { Segmented } from '@components/ui/Segmented'
import { Text } from '@components/ui/Text'
import { Toggle } from '@components/ui/Toggle'
import type { Scene } from '@config/types/scene'
import { SPACE } from '@constants/theme'
import { useEditor } from '../EditorContext'
import { useEdit } from '../useEdit'

export function CueOptions(): ReactElement {
  const { t } = useTranslation()
  const { scene, readOnly } = useEditor()
  const edit = useEdit()

  function change(options: Partial<Pick<Scene, 'cueMode' | 'captionsEnabled'>>): void {
    edit((before) => ({ ...before, ...options }))
  }

  return (
    <View style={styles.options}>
      <View style={styles.heading}>
        <Icon shape={MessageCircleMore} color="brass" />
        <Text style={styles.label}>{t('dialogue.when')}</Text>
      </View>
      <Segmented
        label={t('dialogue.when')}
        options={[
          { value: 'auto', label: t('dialogue.auto') },
          { value: 'manual', label: t('dialogue.manual') },
        ]}
        value={scene.cueMode}
        disabled={readOnly}
        onChange={(cueMode) => cueMode !== scene.cueMode && change({ cueMode })}
      />
      <View style={styles.heading}>
        <Icon shape={Captions} color="brass" />
        <View style={styles.label}>
          <Text>{t('dialogue.captions')}</Text>
          <Text type="note" color="soft">
            {t('dialogue.captionsHint')}
          </Text>
        </View>
        <Toggle
          label={t('dialogue.captions')}
          value={scene.captionsEnabled}
          disabled={readOnly}
          onChange={(captionsEnabled) => change({ captionsEnabled })}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  options: { gap: SPACE.s, paddingVertical: SPACE.m },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.xs,
  },
  label: { flex: 1 },
})
