import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit'
import type { FilePath } from '@services/files'
import type { Services } from '@services/services'
import { type Archive, createArchive } from './persistence/archive'
import { type Autosave, createAutosave } from './persistence/autosave'
import { type Backups, createBackups } from './persistence/backups'
import { saveChanges } from './persistence/saveChanges'
import { saveFailed } from './persistence/saveFailed'
import { reducer, type RootState } from './reducer'

interface WorkflowTools extends Services {
  archive: Archive
  autosave: Autosave
  backups: Backups
  /** Every path handed out since launch. The sweep leaves these alone. */
  newPaths: Set<FilePath>
}

export type { RootState }
export type AppDispatch = ThunkDispatch<RootState, WorkflowTools, UnknownAction>
export type AppThunk<Result = void> = ThunkAction<Result, RootState, WorkflowTools, UnknownAction>
export type AppStore = { dispatch: AppDispatch } & Store<RootState>

export function createStore(services: Services): AppStore {
  const backups = createBackups(services.files)
  const archive = createArchive(services.records, backups)
  const autosave = createAutosave(archive, (error) => store.dispatch(saveFailed(error)))
  const tools: WorkflowTools = { ...services, archive, autosave, backups, newPaths: new Set() }
  const store: AppStore = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: tools },
        // Both would walk through every scene on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(saveChanges(autosave)),
  })
  return store
}
