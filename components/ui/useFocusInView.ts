import { type RefObject, useRef } from 'react'
import type { HostInstance, ScrollView, ScrollViewProps } from 'react-native'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'

/** Props for a scroll view, which keep its focused field in view when a keyboard takes its room. */
export function useFocusInView(
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>
): Pick<ScrollViewProps, 'onFocus' | 'onBlur' | 'onLayout'> {
  const { scale } = useLayout()
  const focus = useRef<{ field: HostInstance; frame: HostInstance }>(null)
  return {
    onFocus: ({ target, currentTarget }) =>
      (focus.current = { field: target, frame: currentTarget }),
    onBlur: () => (focus.current = null),
    onLayout() {
      if (!focus.current) return
      const field = focus.current.field.getBoundingClientRect()
      const frame = focus.current.frame.getBoundingClientRect()
      const overhang = (field.bottom - frame.bottom) / scale + SPACE.m
      const headroom = (field.top - frame.top) / scale
      const y = focus.current.frame.scrollTop + Math.min(Math.max(0, overhang), headroom)
      scrollRef.current?.scrollTo({ y, animated: false })
    },
  }
}
