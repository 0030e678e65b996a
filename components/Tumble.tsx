import type { LucideProps } from 'lucide-react-native'
import type { ReactElement } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'

/** Someone falling over, drawn in the icon set's manner because it has no such picture. */
export function Tumble({ size, color, strokeWidth }: LucideProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={5} cy={6} r={1.5} />
      <Path d="M3 14l5-4 4-6M8 10l5 5 7-3M13 15l4 3M3 22h18" />
    </Svg>
  )
}
