import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { type Accent, Panel } from '@components/ui/Panel'
import { BackDisc, Screen } from '@components/ui/Screen'
import { Text } from '@components/ui/Text'
import { useAnnouncement } from '@components/ui/useAnnouncement'
import { COLORS, OUTLINE, RADIUS, SPACE } from '@constants/theme'
import { type Layout, useLayout } from '@hooks/useLayout'
import { PICTURE_ASPECT } from '@modules/cameras/projection'

const STRIP_HEIGHT = 56
/** What the picture must leave for the rest: beside it in landscape, and round it in portrait. */
const ROOM = { beside: 276, aboveAndBelow: 430 }

interface ReviewLayoutProps {
  title: string
  heading: string
  detail: string
  accent: Accent
  /** Fills whatever room is left over. */
  art: ReactNode
  picture: ReactNode
  /** Below the picture, in its frame. */
  strip?: ReactNode
  /** Below the words. */
  status?: ReactNode
  children: ReactNode
}

function pictureWidth({ width, height, isLandscape, insets }: Layout): number {
  const within = (length: number, start: number, end: number): number =>
    length - Math.max(start, SPACE.m) - Math.max(end, SPACE.m) - 2 * OUTLINE
  const across = within(width, insets.left, insets.right) - (isLandscape ? ROOM.beside : 0)
  const down = isLandscape
    ? within(height, insets.top, insets.bottom) - STRIP_HEIGHT
    : height - ROOM.aboveAndBelow
  return Math.min(across, Math.max(down * PICTURE_ASPECT, 300))
}

/** Both orientations are one tree, so turning the phone never restarts a render or a playback. */
export function ReviewLayout({
  title,
  heading,
  detail,
  accent,
  art,
  picture,
  strip,
  status,
  children,
}: ReviewLayoutProps): ReactElement {
  const layout = useLayout()
  const { isLandscape } = layout
  const Words = isLandscape ? Panel : View
  useAnnouncement(title)
  return (
    <Screen title={isLandscape ? undefined : title}>
      <View style={[styles.body, isLandscape && styles.row]}>
        {!isLandscape && <View style={styles.art}>{art}</View>}
        <Panel accent={accent} style={styles.frame}>
          <View style={[styles.clip, { width: pictureWidth(layout) }]}>
            <View style={styles.picture}>{picture}</View>
            {strip && <View style={styles.strip}>{strip}</View>}
          </View>
          {isLandscape && <BackDisc style={styles.back} />}
        </Panel>
        <ScrollView
          style={[styles.side, isLandscape && styles.beside]}
          contentContainerStyle={[styles.sideContent, isLandscape && styles.besideContent]}
        >
          {isLandscape && <View style={styles.art}>{art}</View>}
          <Words style={styles.words}>
            {isLandscape && (
              <Text role="heading" type="title" centered>
                {title}
              </Text>
            )}
            <Text type={isLandscape ? 'label' : 'title'} numberOfLines={2} centered>
              {heading}
            </Text>
            <Text type={isLandscape ? 'note' : 'prose'} color="soft" centered>
              {detail}
            </Text>
            {status}
          </Words>
          <View style={styles.actions}>{children}</View>
        </ScrollView>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  row: { flexDirection: 'row' },
  art: { flexGrow: 4, flexBasis: 0, maxHeight: 170 },
  frame: { alignSelf: 'center', padding: 0 },
  clip: { overflow: 'hidden', borderRadius: RADIUS.panel - OUTLINE },
  picture: { aspectRatio: PICTURE_ASPECT, backgroundColor: COLORS.ink },
  strip: {
    height: STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
  },
  back: { position: 'absolute', top: SPACE.s, left: SPACE.s },
  // It reaches into the gutter, so that it doesn't clip the buttons' glow.
  side: { marginHorizontal: -SPACE.m, marginBottom: -SPACE.m },
  beside: { flex: 1, marginLeft: 0, marginTop: -SPACE.m },
  sideContent: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: SPACE.m,
    paddingVertical: SPACE.l,
  },
  besideContent: { justifyContent: 'center' },
  words: { gap: 2 },
  actions: { gap: SPACE.l, marginTop: SPACE.m },
})
