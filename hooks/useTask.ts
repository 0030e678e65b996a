import { useRef, useState } from 'react'

interface Task {
  isBusy: boolean
  /** Does nothing while earlier work is running, even before the next render. */
  run(work: () => Promise<unknown>): void
}

export function useTask(): Task {
  const [isBusy, setBusy] = useState(false)
  const isRunning = useRef(false)

  function mark(running: boolean): void {
    isRunning.current = running
    setBusy(running)
  }

  return {
    isBusy,
    run(work) {
      if (isRunning.current) return
      mark(true)
      void work().finally(() => mark(false))
    },
  }
}
