import MessageCircleMore from 'lucide-react-native/icons/message-circle-more'
import Video from 'lucide-react-native/icons/video'
import type { ReactNode } from 'react'
import { Face } from '@components/ui/Face'
import { Icon } from '@components/ui/Icon'
import type { Take } from '@config/types/performance'
import { type Block, cutBlocks, figureBlocks, lineBlocks } from '@modules/directing/blocks'
import type { CastMember } from '@modules/performance/cast'

export interface Track {
  id: string
  head: ReactNode
  blocks: Block[]
}

export function tracksOf(
  take: Take,
  cast: CastMember[],
  spanMs: number
): Record<'figureTracks' | 'sceneTracks', Track[]> {
  const figureTracks = cast.map((member): Track => ({
    id: member.mark.id,
    head: <Face modelId={member.mark.modelId} size={28} />,
    blocks: figureBlocks(take.performance, member),
  }))
  const sceneTracks: Track[] = [
    {
      id: 'lines',
      head: <Icon shape={MessageCircleMore} color="brass" />,
      blocks: lineBlocks(take),
    },
    { id: 'cuts', head: <Icon shape={Video} color="sky" />, blocks: cutBlocks(take, spanMs) },
  ]
  return { figureTracks, sceneTracks }
}
