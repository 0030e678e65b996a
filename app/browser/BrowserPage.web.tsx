import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { COLORS } from '@constants/theme'
import { handleRoleKeys } from './handleRoleKeys'
import { watchUncovering } from './watchUncovering'

const CSS = `
  :where(:focus-visible) { outline: 3px solid ${COLORS.white}; outline-offset: 2px; }
  :has(> [style*='reading-order']) { reading-flow: source-order; }
  input { text-overflow: ellipsis; }
  * { scrollbar-width: thin; scrollbar-color: ${COLORS.quiet} transparent; }
`

/** expo-video drops the promise of `play()`, which rejects if the movie is paused or left at once. */
function handleRejection(event: PromiseRejectionEvent): void {
  if (event.reason instanceof DOMException && event.reason.message.includes('play()'))
    event.preventDefault()
}

/** What react-native-web leaves to the page: its language, the focus and some of the keys. */
export function BrowserPage(): ReactElement {
  const { language } = useTranslation().i18n

  useEffect(() => document.documentElement.setAttribute('lang', language), [language])
  useEffect(() => watchUncovering(), [])
  useEffect(() => {
    // Captured, because fields and buttons stop their keys from bubbling.
    document.addEventListener('keydown', handleRoleKeys, true)
    return () => document.removeEventListener('keydown', handleRoleKeys, true)
  }, [])
  useEffect(() => {
    window.addEventListener('unhandledrejection', handleRejection)
    return () => window.removeEventListener('unhandledrejection', handleRejection)
  }, [])

  return <style>{CSS}</style>
}
