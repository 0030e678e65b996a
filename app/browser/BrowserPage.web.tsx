import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { COLORS } from '@constants/theme'
import { handleRoleKeys } from './handleRoleKeys'
import { watchUncovering } from './watchUncovering'

const CSS = `
  :where(:focus-visible) { outline: 3px solid ${COLORS.white}; outline-offset: 2px; }
  input { text-overflow: ellipsis; }
  * { scrollbar-width: thin; scrollbar-color: ${COLORS.quiet} transparent; }
`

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

  return <style>{CSS}</style>
}
