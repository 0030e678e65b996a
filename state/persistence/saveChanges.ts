import { isAnyOf, type Middleware } from '@reduxjs/toolkit'
import { DEVICE_RECORD_NAMES } from '@modules/storage/deviceSchemas'
import { dataErased, dataLoaded, scenesRestored } from '../lifecycle'
import type { RootState } from '../reducer'
import { sceneSlice } from '../slices/sceneSlice'
import { sceneRecordName } from './archive'
import type { Autosave } from './autosave'

const isSceneAction = isAnyOf(...Object.values(sceneSlice.actions))

function changedSceneIds(action: unknown, before: RootState): string[] {
  if (isSceneAction(action)) return [action.payload.sceneId]
  if (scenesRestored.match(action)) return Object.keys(action.payload.scenes)
  return dataErased.match(action) ? Object.keys(before.scenes) : []
}

/** Hands autosave the records that each action changed, and looks at no others. */
export function saveChanges(autosave: Autosave): Middleware<object, RootState> {
  return (store) => (next) => (action) => {
    if (dataLoaded.match(action)) return next(action)
    const before = store.getState()
    const result = next(action)
    const after = store.getState()
    for (const name of DEVICE_RECORD_NAMES) {
      if (after[name] !== before[name]) autosave.schedule(name, after[name])
    }
    for (const sceneId of changedSceneIds(action, before)) {
      autosave.schedule(sceneRecordName(sceneId), after.scenes[sceneId])
    }
    return result
  }
}
