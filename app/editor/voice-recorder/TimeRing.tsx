import type { ReactElement } from 'react'
import { CircularProgress } from 'react-native-circular-progress'
import { COLORS } from '@constants/theme'

export interface TimeRingProps {
  size: number
  width: number
  /** How much of it is filled, from 0 to 1. */
  share: number
}

export function TimeRing({ share, ...shape }: TimeRingProps): ReactElement {
  return (
    <CircularProgress
      {...shape}
      fill={share * 100}
      rotation={0}
      lineCap="round"
      tintColor={COLORS.brass}
      backgroundColor={COLORS.track}
    />
  )
}
