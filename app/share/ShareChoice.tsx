import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconShape } from '@components/ui/Icon'
import { IconTile } from '@components/ui/IconTile'
import { Press } from '@components/ui/Press'
import { Row } from '@components/ui/Row'
import { Text } from '@components/ui/Text'
import { RADIUS, SPACE, type ToneName } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'

interface ShareChoiceProps {
  label: string
  hint: string
  icon: IconShape
  tone: ToneName
  onPress(): void
}

export function ShareChoice({ label, hint, icon, tone, onPress }: ShareChoiceProps): ReactElement {
  const { isLandscape } = useLayout()
  return (
    <Press label={label} accessibilityHint={hint} onPress={onPress} style={styles.choice}>
      <Row style={[styles.row, isLandscape && styles.tile]}>
        <IconTile icon={icon} tone={tone} size={isLandscape ? 48 : 56} />
        <View style={!isLandscape && styles.words}>
          <Text type="heading" centered={isLandscape}>
            {label}
          </Text>
          <Text type="note" color="soft" centered={isLandscape}>
            {hint}
          </Text>
        </View>
        {!isLandscape && <Icon shape={ChevronRight} />}
      </Row>
    </Press>
  )
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, borderRadius: RADIUS.button },
  row: { flexGrow: 1, gap: SPACE.m, paddingHorizontal: SPACE.m, paddingVertical: SPACE.m },
  tile: { flexDirection: 'column', gap: SPACE.s },
  words: { flex: 1 },
})
