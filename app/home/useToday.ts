import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

/** The date, read again whenever the app comes back: a phone may keep it open for days. */
export function useToday(): Date {
  const [today, setToday] = useState(() => new Date())
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => setToday(new Date()))
    return () => listener.remove()
  }, [])
  return today
}
