import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { RADIUS, SPACE, type ToneName } from '@constants/theme'
import { Fill } from './Fill'

interface RowProps extends ViewProps {
  tone?: ToneName
}

/** A list row. It takes no presses itself: put controls in it, or it in a Press. */
export function Row({ tone = 'raised', style, children, ...props }: RowProps): ReactElement {
  return (
    <View style={[styles.row, style]} {...props}>
      <Fill tone={tone} radius={RADIUS.button} glowing={tone === 'blue'} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
  },
})
