import type { Scene } from '@config/types/scene'
import { brokenRule } from '@modules/scene/rules'
import { sceneSchema } from '@modules/storage/sceneSchema'
import { selectIsReadOnly, selectOwnedPackIds, selectScene } from '../selectors'
import { type Direction, stepMade, stepRetraced } from '../slices/historySlice'
import { noticeShown } from '../slices/noticeSlice'
import { sceneChanged } from '../slices/sceneSlice'
import type { AppThunk } from '../store'

/** Whether a scene keeps the rules and would load again. If not, a notice says why. */
export const checkRules =
  (scene: Scene): AppThunk<boolean> =>
  (dispatch, getState) => {
    if (!sceneSchema.safeParse(scene).success) {
      dispatch(noticeShown({ key: 'rules.impossible' }))
      return false
    }
    const broken = brokenRule(scene, selectOwnedPackIds(getState()))
    if (broken)
      dispatch(noticeShown({ key: `rules.${broken.rule}`, values: { limit: broken.limit } }))
    return !broken
  }

/** The scene, if it exists and may be changed. A read-only one gets a notice. */
export const openForEditing =
  (sceneId: string): AppThunk<Scene | undefined> =>
  (dispatch, getState) => {
    if (!selectIsReadOnly(getState(), sceneId)) return selectScene(getState(), sceneId)
    dispatch(noticeShown({ key: 'rules.readOnly' }))
    return undefined
  }

/** Stores a change that has passed the rules, as one step of Undo. */
export const commitEdit =
  (before: Scene, after: Scene, mergeKey?: string): AppThunk =>
  (dispatch) => {
    const sceneId = before.id
    dispatch(stepMade({ sceneId, before, mergeKey }))
    dispatch(sceneChanged({ sceneId, scene: { ...after, updatedAt: new Date().toISOString() } }))
  }

/**
 * Makes one step of Undo, or joins the last if that had the same `mergeKey`. An edit that returns
 * the scene it was given makes no step. Returns false, with a notice, if a rule refuses it.
 */
export const editScene =
  (
    sceneId: string,
    edit: (scene: Scene) => Scene,
    { mergeKey }: { mergeKey?: string } = {}
  ): AppThunk<boolean> =>
  (dispatch) => {
    const before = dispatch(openForEditing(sceneId))
    if (!before) return false
    const after = edit(before)
    if (after === before) return true
    if (!dispatch(checkRules(after))) return false
    dispatch(commitEdit(before, after, mergeKey))
    return true
  }

const retrace =
  (sceneId: string, into: Direction): AppThunk =>
  (dispatch, getState) => {
    const before = dispatch(openForEditing(sceneId))
    const remembered = getState().history[sceneId]?.[into].at(-1)
    if (!before || !remembered || !dispatch(checkRules(remembered))) return
    // The remembered thumbnail's file may be long gone.
    const { thumbnailPath } = before
    const scene = { ...remembered, thumbnailPath, updatedAt: new Date().toISOString() }
    dispatch(stepRetraced({ sceneId, before, into }))
    dispatch(sceneChanged({ sceneId, scene }))
  }

export const undoEdit = (sceneId: string): AppThunk => retrace(sceneId, 'past')

export const redoEdit = (sceneId: string): AppThunk => retrace(sceneId, 'future')
