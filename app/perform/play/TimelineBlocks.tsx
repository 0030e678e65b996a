import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
import Video from 'lucide-react-native/icons/video'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ACTION_ICONS } from '@components/ActionDiscs'
import { Face } from '@components/ui/Face'
import { Icon, type IconShape } from '@components/ui/Icon'
import { Text } from '@components/ui/Text'
import { COLORS, OUTLINE, SPACE, type Tone, TONES } from '@constants/theme'
import type { Block } from '@modules/directing/blocks'
import type { CastMember } from '@modules/performance/cast'

const NARROWEST_BLOCK = 8

/** The widths from which a block has room for its icon, and for its name too. */
const ROOM = { icon: 17, name: 66, number: 34, face: 44 }

interface Look {
  tone: Tone
  icon?: IconShape
  name: string
}

function lookOf(block: Block, t: (key: string) => string): Look {
  if (block.row === 'lines') return { tone: TONES.brass, name: String(block.number) }
  if (block.row === 'cuts') {
    return {
      tone: [TONES.blue, TONES.violet, TONES.raised][block.slot - 1],
      icon: Video,
      name: String(block.slot),
    }
  }
  const { kind } = block
  const name = t(`actions.${kind}`)
  if (kind === 'enter' || kind === 'exit')
    return { tone: TONES.violet, icon: kind === 'enter' ? LogIn : LogOut, name }
  return { tone: TONES[kind], icon: ACTION_ICONS[kind], name }
}

export interface TimelineBlocksProps {
  blocks: Block[]
  cast: CastMember[]
  chosen: Block | undefined
  pixelsPerMs: number
}

/** Memoised, since a long take has hundreds, and the timeline renders at each second. */
export const TimelineBlocks = memo(function TimelineBlocks({
  blocks,
  cast,
  chosen,
  pixelsPerMs,
}: TimelineBlocksProps): ReactElement[] {
  const { t } = useTranslation()
  return blocks.map((block, index) => {
    const { tone, icon, name } = lookOf(block, t)
    const width = Math.max(NARROWEST_BLOCK, (block.endMs - block.startMs) * pixelsPerMs - 1)
    const nameFits = width >= (block.row === 'figure' ? ROOM.name : icon ? ROOM.number : ROOM.icon)
    const place = {
      left: block.startMs * pixelsPerMs,
      width,
      backgroundColor: tone.fill[tone.text === 'ink' ? 1 : 0],
    }
    return (
      <View
        key={index}
        testID="timeline-block"
        style={[styles.block, place, block === chosen && styles.chosen]}
      >
        {icon && width >= ROOM.icon && <Icon shape={icon} size={15} color={tone.text} />}
        {block.row === 'lines' && width >= ROOM.face && (
          <Face
            modelId={cast.find(({ mark }) => mark.id === block.placementId)?.mark.modelId}
            size={22}
          />
        )}
        {nameFits && (
          <Text type="tiny" color={tone.text} numberOfLines={1}>
            {name}
          </Text>
        )}
      </View>
    )
  })
})

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: SPACE.s,
  },
  chosen: { borderWidth: OUTLINE, borderColor: COLORS.white },
})
