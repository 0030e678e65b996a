import Eclipse from 'lucide-react-native/icons/eclipse'
import Flag from 'lucide-react-native/icons/flag'
import Footprints from 'lucide-react-native/icons/footprints'
import Moon from 'lucide-react-native/icons/moon'
import Rocket from 'lucide-react-native/icons/rocket'
import Snowflake from 'lucide-react-native/icons/snowflake'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Swords from 'lucide-react-native/icons/swords'
import Trophy from 'lucide-react-native/icons/trophy'
import type { ReactElement } from 'react'
import { TRACKS } from '@config/catalog/tracks'
import type { Mood } from '@config/types/content'
import type { ToneName } from '@constants/theme'
import type { IconShape } from './ui/Icon'
import { IconTile } from './ui/IconTile'

const LOOKS: Record<Mood, { icon: IconShape; tone: ToneName }> = {
  march: { icon: Flag, tone: 'fire' },
  menace: { icon: Moon, tone: 'fall' },
  chase: { icon: Rocket, tone: 'fly' },
  duel: { icon: Swords, tone: 'brass' },
  sorrow: { icon: Snowflake, tone: 'swing' },
  mischief: { icon: Footprints, tone: 'walk' },
  mystery: { icon: Eclipse, tone: 'fall' },
  wonder: { icon: Sparkles, tone: 'fly' },
  victory: { icon: Trophy, tone: 'brass' },
}

interface TrackIconProps {
  trackId: string
  size?: number
}

export function TrackIcon({ trackId, size }: TrackIconProps): ReactElement {
  return <IconTile {...LOOKS[TRACKS.get(trackId).mood]} size={size} />
}
