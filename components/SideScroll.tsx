import type { ReactElement, Ref, WheelEvent } from 'react'
import { ScrollView, type ScrollViewProps } from 'react-native'

const MOUSE = {
  onWheel: ({ currentTarget, deltaY }: WheelEvent) => currentTarget.scrollBy(deltaY, 0),
}

/** Scrolls sideways under a finger, and under a mouse wheel that only turns up and down. */
export function SideScroll(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return <ScrollView horizontal showsHorizontalScrollIndicator={false} {...MOUSE} {...props} />
}
