import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useEffect, useId } from 'react'

/** Keeps the screen on while the caller is mounted. A browser may refuse, which harms nothing. */
export function useStayAwake(): void {
  const tag = useId()
  useEffect(() => {
    const awake = activateKeepAwakeAsync(tag)
    awake.catch(() => {})
    return () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => {})
  }, [tag])
}
