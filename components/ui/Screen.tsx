import { useNavigation } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { COLORS, SPACE } from '@constants/theme'
import { Backdrop } from './Backdrop'
import { Disc } from './Disc'
import { SafeArea } from './SafeArea'
import { Text } from './Text'

interface BackDiscProps {
  style?: StyleProp<ViewStyle>
}

export function BackDisc({ style }: BackDiscProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Disc
      label={t('common.back')}
      icon={ArrowLeft}
      size={56}
      onPress={navigation.goBack}
      style={style}
    />
  )
}

interface ScreenHeaderProps {
  title: string
  /** Sits at the far end. */
  action?: ReactNode
}

export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <BackDisc />
      <Text
        role="heading"
        type={title.length > 15 ? 'title' : 'display'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  )
}

interface ScreenProps extends Partial<ScreenHeaderProps> {
  backdrop?: ReactNode
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Art to the edges, content inside the safe area, and a header if it has a title. */
export function Screen({
  title,
  action,
  backdrop = <Backdrop />,
  style,
  children,
}: ScreenProps): ReactElement {
  return (
    <View style={styles.screen}>
      {backdrop}
      <SafeArea style={[styles.content, style]}>
        {title ? <ScreenHeader title={title} action={action} /> : null}
        {children}
      </SafeArea>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.night },
  content: { gap: SPACE.m },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  title: { flex: 1 },
})
