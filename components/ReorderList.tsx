import GripVertical from 'lucide-react-native/icons/grip-vertical'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type Animated from 'react-native-reanimated'
import type { AnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'
import { DISABLED_OPACITY, RADIUS, SPACE, TARGET } from '@constants/theme'
import { useHaptics } from '@hooks/useHaptics'
import { Adjustable } from './ui/Adjustable'
import { FittedText } from './ui/FittedText'
import { Icon } from './ui/Icon'

interface ReorderListProps<Item> {
  items: Item[]
  keyOf(item: Item): string
  /** Names an item's handle for screen readers. */
  nameOf(item: Item, index: number): string
  /** Draws a row, with `handle` somewhere in it. */
  renderRow(item: Item, handle: ReactElement, index: number): ReactElement
  onMove(from: number, to: number): void
  /** The scroll view round the list, which scrolls when a row is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>
  gap?: number
  disabled?: boolean
}

/** Rows that are put in order by dragging a handle, or by stepping it with keys or a screen reader. */
export function ReorderList<Item>({
  items,
  keyOf,
  nameOf,
  renderRow,
  onMove,
  scrollRef,
  gap = SPACE.s,
  disabled = false,
}: ReorderListProps<Item>): ReactElement {
  const { t } = useTranslation()
  const vibrate = useHaptics()
  const last = items.length - 1

  const handleOf = (item: Item, index: number): ReactElement => (
    <Sortable.Handle>
      <Adjustable
        label={t('reorder.handle', { name: nameOf(item, index) })}
        aria-valuetext={t('reorder.place', { place: index + 1, total: items.length })}
        aria-disabled={disabled}
        // Counted from the bottom, so that "up" moves the row up.
        value={last - index}
        max={last}
        step={1}
        onChange={(height) => {
          if (!disabled && last - height !== index) onMove(index, last - height)
        }}
        style={[styles.handle, disabled && styles.disabled]}
      >
        <Icon shape={GripVertical} color="soft" />
        <FittedText type="tiny" color="soft">
          {t('reorder.drag')}
        </FittedText>
      </Adjustable>
    </Sortable.Handle>
  )

  return (
    <Sortable.Grid
      customHandle
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderRow(item, handleOf(item, index), index)}
      rowGap={gap}
      sortEnabled={!disabled}
      scrollableRef={scrollRef}
      dragActivationDelay={0}
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      overDrag="vertical"
      activeItemScale={1.02}
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => vibrate('tap')}
      onDragEnd={({ fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) onMove(fromIndex, toIndex)
      }}
    />
  )
}

const styles = StyleSheet.create({
  handle: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.field,
    cursor: 'pointer',
    // Or a browser takes a quick drag for scrolling.
    touchAction: 'none',
  },
  disabled: { opacity: DISABLED_OPACITY },
})
