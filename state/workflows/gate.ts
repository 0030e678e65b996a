import { afterWrongAnswer, lockedFor, lockLeftMs, type Question } from '@modules/gate/gate'
import { selectSettings } from '../selectors'
import { settingsChanged } from '../slices/settingsSlice'
import type { AppThunk } from '../store'
import { flushSaves } from './saving'

/** Whether the gate opens. A wrong answer is saved at once, so closing the app doesn't undo it. */
export const answerGate =
  ({ left, right }: Question, answer: number): AppThunk<boolean> =>
  (dispatch, getState) => {
    const settings = selectSettings(getState())
    const nowMs = Date.now()
    if (lockLeftMs(settings, nowMs) > 0) return false
    const isRight = answer === left * right
    dispatch(settingsChanged(isRight ? lockedFor(0, nowMs) : afterWrongAnswer(settings, nowMs)))
    void dispatch(flushSaves())
    return isRight
  }

/** How long the lock has left. One that has run out is cleared; one that a changed clock stretched is cut. */
export const checkGateLock = (): AppThunk<number> => (dispatch, getState) => {
  const settings = selectSettings(getState())
  const nowMs = Date.now()
  const leftMs = lockLeftMs(settings, nowMs)
  const lock = lockedFor(leftMs, nowMs)
  if (lock.gateLockUntil !== settings.gateLockUntil) dispatch(settingsChanged(lock))
  return leftMs
}
