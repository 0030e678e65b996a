import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context'
import { clamp } from '@modules/math/scalar'

const BASE = { short: 390, long: 844 }
const LARGEST_SCALE = 1.5
/** A keyboard or a split screen can leave such a window wider than it is tall. */
const WIDEST_UPRIGHT_PHONE = 500

/** Sizes are layout pixels. On a large screen the whole app is drawn `scale` times as big. */
export interface Layout {
  width: number
  height: number
  isLandscape: boolean
  scale: number
  insets: EdgeInsets
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions()
  const { top, right, bottom, left } = useSafeAreaInsets()
  return useMemo(() => {
    const fit = Math.min(Math.min(width, height) / BASE.short, Math.max(width, height) / BASE.long)
    const scale = clamp(fit, 1, LARGEST_SCALE)
    return {
      width: width / scale,
      height: height / scale,
      isLandscape: width > Math.max(height, WIDEST_UPRIGHT_PHONE),
      scale,
      insets: {
        top: top / scale,
        right: right / scale,
        bottom: bottom / scale,
        left: left / scale,
      },
    }
  }, [width, height, top, right, bottom, left])
}
