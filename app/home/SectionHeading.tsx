import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconShape } from '@components/ui/Icon'
import { Text } from '@components/ui/Text'
import { SPACE } from '@constants/theme'

interface SectionHeadingProps {
  icon: IconShape
  title: string
  count: string
}

export function SectionHeading({ icon, title, count }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Icon shape={icon} color="brass" />
      <Text role="heading" type="heading" style={styles.title}>
        {title}
      </Text>
      <Text type="note" color="soft">
        {count}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
  },
  title: { flex: 1 },
})
