import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react'
import { AppState } from 'react-native'
import { useSelector } from 'react-redux'
import { selectSettings } from '@state/selectors'
import { useServices } from './ServicesContext'
import { createSoundDesk, type SoundDesk } from './sound/soundDesk'

const SoundContext = createContext<SoundDesk | null>(null)

interface SoundProviderProps {
  children: ReactNode
}

export function SoundProvider({ children }: SoundProviderProps): ReactElement {
  const services = useServices()
  const [desk] = useState(() => createSoundDesk(services))
  const { musicVol, sfxVol } = useSelector(selectSettings)

  useEffect(() => desk.setVolumes({ musicVol, sfxVol }), [desk, musicVol, sfxVol])

  useEffect(() => {
    desk.setForeground(AppState.currentState !== 'background')
    const changes = AppState.addEventListener('change', (state) =>
      desk.setForeground(state !== 'background')
    )
    return () => {
      changes.remove()
      desk.setForeground(false)
    }
  }, [desk])

  return <SoundContext value={desk}>{children}</SoundContext>
}

export function useSound(): SoundDesk {
  const desk = useContext(SoundContext)
  if (!desk) throw new Error('useSound needs a SoundProvider above it.')
  return desk
}
