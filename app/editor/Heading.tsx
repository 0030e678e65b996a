import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { Icon, type IconShape } from '@components/ui/Icon'
import { Text } from '@components/ui/Text'
import { SPACE } from '@constants/theme'

interface HeadingProps {
  icon: IconShape
  title: string
  style?: ViewStyle
}

/** Names the group of choices under it. */
export function Heading({ icon, title, style }: HeadingProps): ReactElement {
  return (
    <View style={[styles.heading, style]}>
      <Icon shape={icon} color="brass" />
      <Text type="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACE.s },
  title: { flex: 1 },
})
