import AudioLines from 'lucide-react-native/icons/audio-lines'
import Check from 'lucide-react-native/icons/check'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@components/ui/Icon'
import { IconTile } from '@components/ui/IconTile'
import { Press } from '@components/ui/Press'
import { Row } from '@components/ui/Row'
import { Text } from '@components/ui/Text'
import { COLORS, OUTLINE, RADIUS, SPACE } from '@constants/theme'

const MARK_SIZE = 28

interface MusicRowProps {
  name: string
  icon: ReactNode
  length?: string
  /** The name of the pack that would unlock it. */
  lockedIn?: string
  isChosen: boolean
  isSounding?: boolean
  onChoose(): void
  children?: ReactNode
}

export function MusicRow({
  name,
  icon,
  length,
  lockedIn,
  isChosen,
  isSounding,
  onChoose,
  children,
}: MusicRowProps): ReactElement {
  const { t } = useTranslation()
  const detail = lockedIn ?? length
  return (
    <Row tone={lockedIn ? 'dark' : isChosen ? 'blue' : 'raised'}>
      <Press
        label={lockedIn ? t('music.locked', { name, pack: lockedIn }) : name}
        role="radio"
        aria-checked={isChosen}
        onPress={onChoose}
        style={styles.choice}
      >
        {lockedIn ? (
          <IconTile icon={Lock} tone="brass" size={MARK_SIZE} round />
        ) : (
          <View style={[styles.mark, isChosen && styles.chosenMark]}>
            {isChosen && <Icon shape={Check} size={18} color="ink" />}
          </View>
        )}
        {icon}
        <View style={styles.words}>
          <Text numberOfLines={1}>{name}</Text>
          {detail ? (
            <Text
              type="tiny"
              numberOfLines={1}
              color={lockedIn ? 'brass' : isChosen ? 'white' : 'soft'}
            >
              {detail}
            </Text>
          ) : null}
        </View>
        {isSounding && <Icon shape={AudioLines} size={MARK_SIZE} />}
      </Press>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.xs,
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: OUTLINE,
    borderColor: COLORS.soft,
  },
  chosenMark: { borderColor: COLORS.white, backgroundColor: COLORS.white },
  words: { flex: 1, gap: 1 },
})
