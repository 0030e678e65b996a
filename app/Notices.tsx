import Info from 'lucide-react-native/icons/info'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Bubble } from '@components/ui/Bubble'
import { SafeArea } from '@components/ui/SafeArea'
import { DIALOG_WIDTH } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { selectNotice } from '@state/selectors'
import { noticeDismissed } from '@state/slices/noticeSlice'

/** Long enough for a young reader. */
const READING_MS = { base: 2500, perLetter: 60 }

export function Notices(): ReactElement | null {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { isLandscape } = useLayout()
  const notice = useAppSelector(selectNotice)
  const message = notice && t(notice.key, notice.values)

  useEffect(() => {
    if (!message) return
    const timer = setTimeout(
      () => dispatch(noticeDismissed()),
      READING_MS.base + message.length * READING_MS.perLetter
    )
    return () => clearTimeout(timer)
  }, [notice, message, dispatch])

  if (!message) return null
  return (
    <SafeArea style={styles.area}>
      <Bubble
        message={message}
        icon={Info}
        style={[styles.bubble, { marginTop: isLandscape ? 60 : 100 }]}
      />
    </SafeArea>
  )
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  bubble: { flexShrink: 1, maxWidth: DIALOG_WIDTH },
})
