import { useEffect, useState } from 'react'
import { useServices } from '@context/ServicesContext'

/** Null until the device has said, and always in a browser, which can't tell. */
export function useIsMuted(): boolean | null {
  const { speaker } = useServices()
  const [isMuted, setIsMuted] = useState<boolean | null>(null)
  useEffect(() => speaker.watchMuted(setIsMuted), [speaker])
  return isMuted
}
