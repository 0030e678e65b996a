import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconShape } from '@components/ui/Icon'
import { IconTile } from '@components/ui/IconTile'
import { Press } from '@components/ui/Press'
import { Row } from '@components/ui/Row'
import { Text } from '@components/ui/Text'
import { SPACE, type ToneName } from '@constants/theme'

interface ShareChoiceProps {
  label: string
  hint: string
  icon: IconShape
  tone: ToneName
  onPress(): void
}

export function ShareChoice({ label, hint, icon, tone, onPress }: ShareChoiceProps): ReactElement {
  return (
    <Press label={label} accessibilityHint={hint} onPress={onPress}>
      <Row style={styles.row}>
        <IconTile icon={icon} tone={tone} size={56} />
        <View style={styles.words}>
          <Text type="heading">{label}</Text>
          <Text type="note" color="soft">
            {hint}
          </Text>
        </View>
        <Icon shape={ChevronRight} />
      </Row>
    </Press>
  )
}

const styles = StyleSheet.create({
  row: { gap: SPACE.m, paddingHorizontal: SPACE.m, paddingVertical: SPACE.m },
  words: { flex: 1 },
})
