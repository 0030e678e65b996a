import { NavigationContext, NavigationRouteContext } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useContext, useId, useLayoutEffect } from 'react'
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { COLORS } from '@constants/theme'
import { useAndroidBack } from '@hooks/useAndroidBack'
import { OverlayContext } from './OverlayHost'

interface OverlayProps {
  label: string
  onClose(): void
  /** Hears a keyboard, in a browser. Enter on a focused button is left to that button. */
  onKey?(key: string): void
  /** Places the children in the window. */
  style: StyleProp<ViewStyle>
  children: ReactNode
}

/** The scrim comes first, so Tab starts inside the overlay and a field's autoFocus still wins. */
function takeFocus(scrim: View | null): void {
  scrim?.focus()
}

function Modal({ label, onClose, onKey, style, children }: OverlayProps): ReactElement {
  useAndroidBack(onClose)
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onKeyDown={({ nativeEvent }) => onKey?.(nativeEvent.key)}
      onKeyUp={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
      style={[styles.modal, style]}
    >
      {/* A Pressable that held the focus would take Enter as a press, and close the overlay. */}
      <View ref={takeFocus} tabIndex={-1} style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
      </View>
      {children}
    </View>
  )
}

/** Mount it to cover the app. Its children see the app's contexts and navigation, but no screen's own. */
export function Overlay(props: OverlayProps): null {
  const id = useId()
  const show = useContext(OverlayContext)
  const navigation = useContext(NavigationContext)
  const route = useContext(NavigationRouteContext)
  useLayoutEffect(() =>
    show(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Modal {...props} />
        </NavigationRouteContext>
      </NavigationContext>
    )
  )
  useLayoutEffect(() => () => show(id, null), [show, id])
  return null
}

const styles = StyleSheet.create({
  modal: { flex: 1 },
  outside: { flex: 1, cursor: 'auto' },
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: COLORS.scrim,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
})
