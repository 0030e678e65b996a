import type { LucideProps } from 'lucide-react-native'
import type { ComponentType, ReactElement } from 'react'
import { View } from 'react-native'
import { type ColorName, COLORS } from '@constants/theme'

export type IconShape = ComponentType<LucideProps>

interface IconProps {
  shape: IconShape
  size?: number
  color?: ColorName
  filled?: boolean
}

export function Icon({
  shape: Shape,
  size = 22,
  color = 'white',
  filled,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Shape
        size={size}
        color={COLORS[color]}
        strokeWidth={2.5}
        fill={filled ? COLORS[color] : 'none'}
      />
    </View>
  )
}
