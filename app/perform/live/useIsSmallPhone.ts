import { useLayout } from '@hooks/useLayout'

const SMALL_PHONE = 700

/** Whether the longer side, inside the safe area, is too short for full-size controls. */
export function useIsSmallPhone(): boolean {
  const { width, height, insets } = useLayout()
  return (
    Math.max(width - insets.left - insets.right, height - insets.top - insets.bottom) < SMALL_PHONE
  )
}
