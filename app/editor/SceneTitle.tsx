import Clapperboard from 'lucide-react-native/icons/clapperboard'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RenameDialog } from '@components/RenameDialog'
import { Fill } from '@components/ui/Fill'
import { Icon } from '@components/ui/Icon'
import { Press } from '@components/ui/Press'
import { Text } from '@components/ui/Text'
import { RADIUS, SPACE } from '@constants/theme'
import { useEditor } from './EditorContext'
import { TITLE_TAB_HEIGHT } from './editorLayout'

interface SceneTitleProps {
  /** A brass tab that stands on the HUD, in place of a line inside it. */
  asTab?: boolean
}

export function SceneTitle({ asTab }: SceneTitleProps): ReactElement {
  const { t } = useTranslation()
  const { scene } = useEditor()
  const [isRenaming, setRenaming] = useState(false)
  return (
    <>
      <Press
        label={`${t('editor.rename')}: ${scene.title}`}
        onPress={() => setRenaming(true)}
        style={asTab ? styles.tabTarget : styles.lineTarget}
      >
        <View style={[styles.line, asTab && styles.tab]}>
          {asTab && <Fill tone="brass" radius={RADIUS.field} outlined={false} />}
          <Icon shape={Clapperboard} size={asTab ? 16 : 22} color={asTab ? 'ink' : 'brass'} />
          <Text
            type={asTab ? 'small' : 'heading'}
            color={asTab ? 'ink' : 'white'}
            numberOfLines={1}
            style={styles.title}
          >
            {scene.title}
          </Text>
        </View>
      </Press>
      {isRenaming && <RenameDialog sceneId={scene.id} onClose={() => setRenaming(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  lineTarget: { flexShrink: 1, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10 },
  title: { flexShrink: 1, paddingRight: 2 },
  tabTarget: {
    position: 'absolute',
    bottom: '100%',
    left: SPACE.xl + SPACE.xs,
    maxWidth: '54%',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  // Its lower corners are clipped away.
  tab: {
    height: TITLE_TAB_HEIGHT + RADIUS.field,
    marginBottom: -RADIUS.field,
    paddingBottom: RADIUS.field,
  },
})
