import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more'
import Music from 'lucide-react-native/icons/music'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Swords from 'lucide-react-native/icons/swords'
import UsersRound from 'lucide-react-native/icons/users-round'
import Video from 'lucide-react-native/icons/video'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { IconShape } from '@components/ui/Icon'
import { Tool } from '@components/ui/Tool'
import { COLORS, SPACE } from '@constants/theme'
import type { TabName } from '../editorLayout'

const ICONS: Record<TabName, IconShape> = {
  Cast: UsersRound,
  Props: Swords,
  Dialogue: MessageCircleMore,
  Music,
  Cameras: Video,
  Titles: ScrollText,
}
/** A tab's share of the bar is its label's length and this much more. */
const MARGIN_LETTERS = 6

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation()

  function handlePress(key: string, name: string): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
    if (!event.defaultPrevented) navigation.navigate(name)
  }

  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map(({ key, name }, index) => {
        const isOpen = index === state.index
        const label = t(`editor.tabs.${name as TabName}`)
        return (
          <Tool
            key={key}
            role="tab"
            aria-selected={isOpen}
            label={label}
            icon={ICONS[name as TabName]}
            tone={isOpen ? 'blue' : undefined}
            color={isOpen ? 'white' : 'soft'}
            iconColor={isOpen ? 'white' : 'brass'}
            fitted
            onPress={() => handlePress(key, name)}
            style={{ flex: label.length + MARGIN_LETTERS }}
          />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 64, flexDirection: 'row', padding: SPACE.xs, backgroundColor: COLORS.hud },
})
