import Hourglass from 'lucide-react-native/icons/hourglass'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Columns } from '@components/ui/Columns'
import { IconTile } from '@components/ui/IconTile'
import { Meter } from '@components/ui/Meter'
import { Dialog } from '@components/ui/Sheet'
import { Text } from '@components/ui/Text'
import { useAnnouncement } from '@components/ui/useAnnouncement'
import { COLORS, OUTLINE, RADIUS, SPACE } from '@constants/theme'
import { useHaptics } from '@hooks/useHaptics'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { GATE_TRIES, lockLeftMs, newQuestion } from '@modules/gate/gate'
import { formatClock } from '@modules/text/clock'
import { selectSettings } from '@state/selectors'
import { answerGate, checkGateLock } from '@state/workflows/gate'
import { Keypad } from './Keypad'

const LONGEST_ANSWER = 3
const LOCK_CHECK_MS = 250

function Countdown(): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const settings = useAppSelector(selectSettings)
  const [leftMs, setLeftMs] = useState(() => lockLeftMs(settings, Date.now()))

  useEffect(() => {
    const timer = setInterval(() => setLeftMs(dispatch(checkGateLock())), LOCK_CHECK_MS)
    return () => clearInterval(timer)
  }, [dispatch])

  return (
    <View style={styles.centered}>
      <IconTile icon={Hourglass} tone="fall" size={72} round />
      <Text role="alert" type="prose" color="soft" centered>
        {t('gate.locked')}
      </Text>
      <Text role="timer" type="display" color="brass">
        {formatClock(Math.ceil(leftMs / 1000) * 1000)}
      </Text>
    </View>
  )
}

interface GateDialogProps {
  onPass(): void
  onClose(): void
}

export function GateDialog({ onPass, onClose }: GateDialogProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const vibrate = useHaptics()
  const { gateLockUntil, gateWrongAnswers } = useAppSelector(selectSettings)
  const [question, setQuestion] = useState(() => newQuestion(Math.random))
  const [answer, setAnswer] = useState('')
  const triesLeft = t('gate.triesLeft', { count: GATE_TRIES - gateWrongAnswers })
  const answerLabel = t('gate.answer', { answer })
  useAnnouncement(answer && answerLabel)

  function handleKey(key: string): void {
    if (gateLockUntil) return
    if (/^\d$/.test(key)) setAnswer((typed) => (typed + key).slice(0, LONGEST_ANSWER))
    if (key === 'Backspace') setAnswer((typed) => typed.slice(0, -1))
    if (key !== 'Enter' || !answer) return
    if (dispatch(answerGate(question, Number(answer)))) return onPass()
    vibrate('warning')
    setAnswer('')
    setQuestion(newQuestion(Math.random, question))
  }

  return (
    <Dialog
      title={t('gate.title')}
      leading={<IconTile icon={ShieldCheck} tone="brass" size={44} round />}
      onClose={onClose}
      onKey={handleKey}
    >
      {gateLockUntil ? (
        <Countdown />
      ) : (
        <Columns>
          <View style={styles.centered}>
            <Text
              role="status"
              type="note"
              color={gateWrongAnswers > 0 ? 'danger' : 'soft'}
              centered
            >
              {t(gateWrongAnswers > 0 ? 'gate.wrong' : 'gate.hint')}
            </Text>
            <Text role="status" type="title" color="brass" centered>
              {t('gate.question', { ...question })}
            </Text>
            <View accessible role="status" aria-label={answerLabel} style={styles.answer}>
              <Text type="display">{answer}</Text>
              <View style={styles.caret} />
            </View>
            <View style={styles.tries}>
              <Meter
                label={triesLeft}
                value={1 - gateWrongAnswers / GATE_TRIES}
                segments={GATE_TRIES}
                color="mint"
                style={styles.meter}
              />
              <Text type="small" color="soft">
                {triesLeft}
              </Text>
            </View>
          </View>
          <Keypad onKey={handleKey} />
        </Columns>
      )}
    </Dialog>
  )
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.s },
  answer: {
    alignSelf: 'stretch',
    height: 58,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: OUTLINE,
    borderColor: COLORS.sky,
    backgroundColor: COLORS.ink,
  },
  caret: { width: 2, height: 28, marginLeft: SPACE.xs, backgroundColor: COLORS.sky },
  tries: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  meter: { width: 60, height: 8 },
})
