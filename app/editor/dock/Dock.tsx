import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Panel } from '@components/ui/Panel'
import { OUTLINE, RADIUS } from '@constants/theme'
import { CamerasTab } from '../cameras/CamerasTab'
import { DialogueTab } from '../dialogue/DialogueTab'
import { useEditor } from '../EditorContext'
import type { TabName } from '../editorLayout'
import { MusicTab } from '../music/MusicTab'
import { Palette, type PaletteFilter } from '../palette/Palette'
import { useStage } from '../stage/StageContext'
import { TabBar } from './TabBar'

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>()

interface DockProps {
  onTab(tab: TabName): void
}

export function Dock({ onTab }: DockProps): ReactElement {
  const navigation = useNavigation()
  const { scene } = useEditor()
  const { layout } = useStage()
  const [filter, setFilter] = useState<PaletteFilter>('all')

  return (
    <Panel style={[styles.dock, layout.dock]}>
      <View style={styles.inside}>
        <Tabs.Navigator
          backBehavior="none"
          tabBar={(props) => <TabBar {...props} />}
          screenOptions={{ headerShown: false, sceneStyle: styles.tab }}
          // On the press and not on focus, so that the dock changes size as its contents change.
          screenListeners={({ route }) => ({
            tabPress: () => route.name !== 'Titles' && onTab(route.name),
          })}
          // The dock is translucent, so a closed tab left in place would show through the open one.
          screenLayout={({ navigation: tabs, route, children }) => {
            const { routes, index } = tabs.getState()
            return <>{routes[index].key === route.key && children}</>
          }}
        >
          <Tabs.Screen name="Cast">
            {() => <Palette kinds={['character']} filter={filter} onFilter={setFilter} />}
          </Tabs.Screen>
          <Tabs.Screen name="Props">
            {() => <Palette kinds={['weapon', 'ship']} filter={filter} onFilter={setFilter} />}
          </Tabs.Screen>
          <Tabs.Screen name="Dialogue" component={DialogueTab} />
          <Tabs.Screen name="Music" component={MusicTab} />
          <Tabs.Screen name="Cameras" component={CamerasTab} />
          <Tabs.Screen
            name="Titles"
            listeners={{
              tabPress(event) {
                event.preventDefault()
                navigation.navigate('TitleEditor', { sceneId: scene.id })
              },
            }}
          >
            {() => null}
          </Tabs.Screen>
        </Tabs.Navigator>
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', padding: 0 },
  inside: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.panel - OUTLINE },
  tab: { backgroundColor: 'transparent' },
})
