import Award from 'lucide-react-native/icons/award'
import Check from 'lucide-react-native/icons/check'
import Clapperboard from 'lucide-react-native/icons/clapperboard'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Pill } from '@components/ui/Pill'
import { SPACE } from '@constants/theme'
import { partAt } from '@modules/rendering/plan'
import type { MovieTiming } from '@modules/titles/timing'

const PARTS = ['crawl', 'action', 'credits'] as const
const ICONS = { crawl: ScrollText, action: Clapperboard, credits: Award }

interface PartPillsProps {
  timing: MovieTiming
  doneMs: number
}

export function PartPills({ timing, doneMs }: PartPillsProps): ReactElement {
  const { t } = useTranslation()
  const parts = PARTS.filter((part) => timing[`${part}Ms`] > 0)
  const current = parts.indexOf(partAt(timing, doneMs))
  return (
    <View style={styles.pills}>
      {parts.map((part, index) => (
        <Pill
          key={part}
          label={t(`review.parts.${part}`)}
          icon={index < current ? Check : ICONS[part]}
          tone={index < current ? 'mint' : index === current ? 'brass' : 'dark'}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.s,
    marginTop: SPACE.m,
  },
})
