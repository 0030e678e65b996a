import BellOff from 'lucide-react-native/icons/bell-off'
import Ear from 'lucide-react-native/icons/ear'
import Music from 'lucide-react-native/icons/music'
import Vibrate from 'lucide-react-native/icons/vibrate'
import Volume from 'lucide-react-native/icons/volume'
import Volume2 from 'lucide-react-native/icons/volume-2'
import Zap from 'lucide-react-native/icons/zap'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { Icon } from '@components/ui/Icon'
import { Panel } from '@components/ui/Panel'
import { Slider } from '@components/ui/Slider'
import { Text } from '@components/ui/Text'
import { Tip } from '@components/ui/Tip'
import { Toggle } from '@components/ui/Toggle'
import { SPACE } from '@constants/theme'
import { useSound } from '@context/SoundContext'
import { useAudioCheck } from '@hooks/useAudioCheck'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { selectSettings } from '@state/selectors'
import { settingsChanged } from '@state/slices/settingsSlice'
import { SettingRow, type SettingRowProps } from './SettingRow'

interface VolumeSettingProps extends SettingRowProps {
  name: 'musicVol' | 'sfxVol'
  onRelease?(): void
}

function VolumeSetting({ name, onRelease, ...row }: VolumeSettingProps): ReactElement {
  const dispatch = useAppDispatch()
  const settings = useAppSelector(selectSettings)
  const percent = settings[name].toLocaleString(settings.locale, { style: 'percent' })
  return (
    <View>
      <SettingRow {...row}>
        <Text type="small" color="soft">
          {percent}
        </Text>
      </SettingRow>
      <View style={styles.row}>
        <Icon shape={Volume} color="soft" />
        <Slider
          label={row.label}
          value={settings[name]}
          onChange={(value) => dispatch(settingsChanged({ [name]: value }))}
          onRelease={onRelease}
          style={styles.grow}
        />
        <Icon shape={Volume2} color="soft" />
      </View>
    </View>
  )
}

/** A browser can't tell whether the device is muted, so there it asks. */
function AudioCheck(): ReactElement {
  const { t } = useTranslation()
  const { check, result } = useAudioCheck()
  const [answer, setAnswer] = useState<'audible' | 'muted' | null>(null)
  const finding = result === 'unknown' ? answer : result

  function handleCheck(): void {
    setAnswer(null)
    check()
  }

  return (
    <View style={styles.check}>
      <Button
        label={t('settings.checkAudio')}
        icon={Ear}
        tone="blue"
        silent
        onPress={handleCheck}
      />
      {result && !finding && (
        <View style={styles.row}>
          <Text type="note" style={styles.grow}>
            {t('settings.heard')}
          </Text>
          <Button
            label={t('settings.yes')}
            onPress={() => setAnswer('audible')}
            style={styles.answer}
          />
          <Button
            label={t('settings.no')}
            onPress={() => setAnswer('muted')}
            style={styles.answer}
          />
        </View>
      )}
      {finding === 'muted' && <Tip icon={BellOff} message={t('settings.muted')} />}
      {finding === 'audible' && <Tip icon={Volume2} color="mint" message={t('settings.audible')} />}
    </View>
  )
}

export function SoundPanel(): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const sound = useSound()
  const settings = useAppSelector(selectSettings)
  return (
    <Panel style={styles.panel}>
      <VolumeSetting name="musicVol" label={t('settings.music')} icon={Music} tone="swing" />
      <VolumeSetting
        name="sfxVol"
        label={t('settings.effects')}
        icon={Zap}
        tone="fire"
        onRelease={() => sound.playEffect('shot')}
      />
      <SettingRow label={t('settings.haptics')} icon={Vibrate} tone="fall">
        <Toggle
          label={t('settings.haptics')}
          value={settings.haptics}
          onChange={(haptics) => dispatch(settingsChanged({ haptics }))}
        />
      </SettingRow>
      <AudioCheck />
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.xs },
  check: { gap: SPACE.m },
  answer: { minWidth: 64 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  grow: { flex: 1 },
})
