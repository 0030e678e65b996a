import X from 'lucide-react-native/icons/x'
import { type ReactElement, type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { COLORS, DIALOG_WIDTH, RADIUS, SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { Overlay } from './Overlay'
import { Panel } from './Panel'
import { Text } from './Text'
import { Tool } from './Tool'
import { useFocusInView } from './useFocusInView'

/** A title of more letters is set smaller in portrait. */
const SHORT_TITLE = 18

interface SheetProps {
  title: string
  /** A face, a picture or an icon before the title. */
  leading?: ReactNode
  /** A bubble that floats at the top edge, and moves nothing. */
  tip?: ReactNode
  /** A finger is holding a control. On a phone, scrolling would take the touch from it. */
  isHeld?: boolean
  onClose(): void
  onKey?(key: string): void
  children: ReactNode
}

function Window({
  title,
  leading,
  tip,
  isHeld,
  onClose,
  onKey,
  isDocked,
  children,
}: SheetProps & { isDocked: boolean }): ReactElement {
  const { t } = useTranslation()
  const { insets, isLandscape } = useLayout()
  const scrollRef = useRef<ScrollView>(null)
  const focusInView = useFocusInView(scrollRef)
  const titleType = isLandscape || title.length <= SHORT_TITLE ? 'title' : 'heading'
  return (
    <Overlay
      label={title}
      onClose={onClose}
      onKey={onKey}
      style={[
        isDocked ? styles.bottom : styles.middle,
        { paddingTop: Math.max(insets.top, SPACE.s) },
      ]}
    >
      <Panel style={[styles.window, isDocked && styles.docked]}>
        <View style={styles.header}>
          {leading}
          <Text role="heading" type={titleType} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Tool label={t('common.close')} icon={X} tone="raised" onPress={onClose} />
        </View>
        <ScrollView
          ref={scrollRef}
          {...focusInView}
          scrollEnabled={!isHeld}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={isDocked && { marginBottom: insets.bottom }}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {tip ? <View style={[styles.tip, !isDocked && styles.overlapping]}>{tip}</View> : null}
      </Panel>
    </Overlay>
  )
}

/** Mount it to open it. It rises from the bottom in portrait, and is a dialog in landscape. */
export function Sheet(props: SheetProps): ReactElement {
  return <Window {...props} isDocked={!useLayout().isLandscape} />
}

/** Mount it to open it. */
export function Dialog(props: SheetProps): ReactElement {
  return <Window {...props} isDocked={false} />
}

const styles = StyleSheet.create({
  bottom: { justifyContent: 'flex-end', alignItems: 'center' },
  middle: {
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: SPACE.m,
    paddingBottom: SPACE.s,
  },
  window: {
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    flexShrink: 1,
    padding: 0,
    gap: 0,
    borderRadius: RADIUS.sheet,
    backgroundColor: COLORS.sheet,
  },
  docked: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    marginHorizontal: SPACE.l,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: COLORS.track,
  },
  title: { flex: 1 },
  tip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    alignItems: 'center',
    padding: SPACE.l,
    pointerEvents: 'none',
  },
  overlapping: { transform: [{ translateY: 36 }] },
  content: { padding: SPACE.l, paddingTop: SPACE.m, gap: SPACE.m },
})
