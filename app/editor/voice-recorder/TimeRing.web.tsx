import type { ReactElement } from 'react'
import { COLORS } from '@constants/theme'
import type { TimeRingProps } from './TimeRing'

/** The phones' ring sets an origin, which react-native-svg misspells in a browser, and React reports. */
export function TimeRing({ size, width, share }: TimeRingProps): ReactElement {
  const centre = size / 2
  const circle = { cx: centre, cy: centre, r: centre - width / 2 }
  return (
    <svg width={size} height={size} fill="none" strokeWidth={width} strokeLinecap="round">
      <circle {...circle} stroke={COLORS.track} />
      {share > 0 && (
        <circle
          {...circle}
          stroke={COLORS.brass}
          pathLength={1}
          strokeDasharray={`${share} 1`}
          transform={`rotate(-90 ${centre} ${centre})`}
        />
      )}
    </svg>
  )
}
