import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { MODELS } from '@config/catalog/models'
import { COLORS, OUTLINE, RADIUS } from '@constants/theme'
import { SELECTED_RING } from './Card'
import { Icon, type IconShape } from './Icon'
import { Picture } from './Picture'
import { Press, type PressProps } from './Press'
import { Text } from './Text'

interface FaceProps {
  modelId?: string
  /** Shown where there is no model. */
  icon?: IconShape
  size?: number
  selected?: boolean
}

export function Face({ modelId, icon, size = 56, selected }: FaceProps): ReactElement {
  return (
    <View style={[styles.ring, { width: size, height: size }, selected && SELECTED_RING]}>
      <Picture path={modelId && MODELS.get(modelId).picturePath} style={styles.picture}>
        {icon && <Icon shape={icon} size={size * 0.45} />}
      </Picture>
    </View>
  )
}

/** A face with its name, as one choice among several. A long name widens it. */
export function FaceChoice({
  label,
  modelId,
  icon,
  size = 56,
  selected = false,
  style,
  ...props
}: FaceProps & PressProps): ReactElement {
  return (
    <Press
      label={label}
      role="radio"
      aria-checked={selected}
      style={[styles.choice, style]}
      {...props}
    >
      <Face modelId={modelId} icon={icon} size={size} selected={selected} />
      <View style={[styles.name, { minWidth: size - 2 }, selected && styles.selectedName]}>
        <Text type="tiny" centered>
          {label}
        </Text>
      </View>
    </Press>
  )
}

const styles = StyleSheet.create({
  ring: {
    borderRadius: RADIUS.round,
    borderWidth: OUTLINE,
    borderColor: COLORS.quiet,
    backgroundColor: COLORS.raised,
  },
  picture: { flex: 1, borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
  choice: { alignItems: 'center', paddingHorizontal: 3 },
  name: {
    marginTop: -8,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.raised,
  },
  selectedName: { backgroundColor: COLORS.blue },
})
