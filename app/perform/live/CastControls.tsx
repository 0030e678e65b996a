import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionDiscs } from '@components/ActionDiscs'
import { FaceRow } from '@components/FaceRow'
import { Text } from '@components/ui/Text'
import { Tool } from '@components/ui/Tool'
import { SPACE } from '@constants/theme'
import type { CastMember } from '@modules/performance/cast'
import { useDirected } from './useDirected'
import type { LiveSet } from './useSet'

interface CastControlProps {
  set: LiveSet
  size: number
}

function useCanAct({ director }: LiveSet): boolean {
  return useDirected(
    director,
    () => director.shoot.phase === 'action' || director.shoot.phase === 'paused'
  )
}

function EntranceTool({ set, star }: { set: LiveSet; star: CastMember }): ReactElement {
  const { t } = useTranslation()
  const { director } = set
  const isOnstage = useDirected(director, () => director.isOnstage(star.mark.id))
  const [comes, goes] = star.kind === 'ship' ? ['arrive', 'leave'] : ['enter', 'exit']
  return (
    <Tool
      label={t(`actions.${isOnstage ? goes : comes}`)}
      icon={isOnstage ? LogOut : LogIn}
      iconColor="brass"
      tone="violet"
      fitted
      live="down"
      silent
      disabled={!useCanAct(set)}
      onPress={() => director.act(star.mark.id, isOnstage ? 'exit' : 'enter')}
      style={styles.entrance}
    />
  )
}

/** Who acts next, and their way on and off the stage. */
export function CastFaces({ set, size }: CastControlProps): ReactElement {
  const { t } = useTranslation()
  const { cast, star, select } = set
  if (!star)
    return (
      <Text type="note" color="soft" centered style={styles.empty}>
        {t('perform.noCast')}
      </Text>
    )
  return (
    <View style={styles.cast}>
      <FaceRow
        label={t('perform.cast')}
        figures={cast.map(({ mark }) => mark)}
        chosenId={star.mark.id}
        onChoose={select}
        size={size}
        silent
        style={styles.faces}
      />
      <EntranceTool set={set} star={star} />
    </View>
  )
}

export function StarActions({ set, size }: CastControlProps): ReactElement {
  const { director, star } = set
  return (
    <ActionDiscs
      size={size}
      disabled={!useCanAct(set) || !star}
      onAction={(action) => star && director.act(star.mark.id, action)}
    />
  )
}

const styles = StyleSheet.create({
  cast: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  faces: { paddingTop: SPACE.xs, paddingHorizontal: 2 },
  entrance: { width: 62, height: 54 },
  empty: { flex: 1, padding: SPACE.xs },
})
