import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold'
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold'
import { Rubik_800ExtraBold_Italic } from '@expo-google-fonts/rubik/800ExtraBold_Italic'
import { loadAsync } from 'expo-font'
import { hide as hideSplash } from 'expo-splash-screen'
import { useCallback, useEffect, useRef, useState } from 'react'
import { AppState } from 'react-native'
import { FONTS } from '@constants/theme'
import { useServices } from '@context/ServicesContext'
import { useAppDispatch } from '@hooks/useStore'
import { launch } from '@state/workflows/launch'
import { flushSaves } from '@state/workflows/saving'

const FONT_FILES = {
  [FONTS.display]: Rubik_800ExtraBold_Italic,
  [FONTS.label]: Nunito_800ExtraBold,
  [FONTS.prose]: Nunito_700Bold,
}

export interface Startup {
  status: 'starting' | 'openElsewhere' | 'failed' | 'ready'
  retry(): void
}

/** Loads the fonts and the stored data, while the splash is still up. */
export function useStartup(): Startup {
  const { system } = useServices()
  const dispatch = useAppDispatch()
  const [status, setStatus] = useState<Startup['status']>('starting')
  const hasClaimed = useRef(false)

  const start = useCallback(() => {
    async function open(): Promise<void> {
      await loadAsync(FONT_FILES)
      if (!hasClaimed.current) await system.claimStorage(() => setStatus('openElsewhere'))
      hasClaimed.current = true
      await dispatch(launch())
    }
    open().then(
      () => setStatus('ready'),
      () => setStatus('failed')
    )
  }, [dispatch, system])

  useEffect(start, [start])

  useEffect(() => {
    if (status !== 'starting') hideSplash()
    if (status !== 'ready') return
    const changes = AppState.addEventListener('change', () => void dispatch(flushSaves()))
    return () => changes.remove()
  }, [status, dispatch])

  return { status, retry: start }
}
