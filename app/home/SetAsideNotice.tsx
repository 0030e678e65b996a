import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Button } from '@components/ui/Button'
import { Icon } from '@components/ui/Icon'
import { Panel } from '@components/ui/Panel'
import { Text } from '@components/ui/Text'
import { SPACE } from '@constants/theme'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { selectUnreportedScenes } from '@state/selectors'
import { setAsideNoticeRead } from '@state/slices/setAsideSlice'

interface SetAsideNoticeProps {
  style?: StyleProp<ViewStyle>
}

export function SetAsideNotice({ style }: SetAsideNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const scenes = useAppSelector(selectUnreportedScenes)
  if (scenes.length === 0) return null
  const problems = scenes.map(({ problem }) => problem)

  return (
    <Panel accent="brass" style={[styles.notice, style]}>
      <Icon shape={ShieldCheck} color="brass" size={26} />
      <View style={styles.words}>
        {[...new Set(problems)].map((problem) => (
          <Text key={problem} role="alert" type="note">
            {t(`home.${problem}`, { count: problems.filter((other) => other === problem).length })}
          </Text>
        ))}
      </View>
      <Button
        label={t('common.ok')}
        onPress={() => dispatch(setAsideNoticeRead(scenes.map(({ sceneId }) => sceneId)))}
      />
    </Panel>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: SPACE.xs },
})
