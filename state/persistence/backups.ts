import { backupPath, BACKUPS_FOLDER, sceneIdOfFile } from '@modules/storage/paths'
import { type SceneRecord, sceneRecordSchema } from '@modules/storage/sceneSchema'
import type { Files } from '@services/files'
import type { StoredScenes } from '../lifecycle'
import { readSealed, sealedBytes } from './sealedFiles'
import { addStoredScene } from './storedScenes'

/**
 * A copy of each scene's record among the files, because AsyncStorage starts empty when it can't
 * open what it had. Calls run one at a time, so a removal can't be overtaken by an older save.
 */
export interface Backups {
  /** Never rejects: the record is stored, and the next launch refreshes a copy that fell behind. */
  save(record: SceneRecord): Promise<void>
  /** Saves, unless the copy is up to date. */
  refresh(record: SceneRecord): Promise<void>
  /** The scenes that have a copy and no record. */
  findLost(stored: StoredScenes): Promise<StoredScenes>
  remove(sceneId: string): Promise<void>
  removeAll(): Promise<void>
  /** Resolves once every earlier call has ended. */
  settled(): Promise<unknown>
}

export function createBackups(files: Files): Backups {
  let last: Promise<unknown> = Promise.resolve()

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = last.then(work)
    last = Promise.allSettled([result])
    return result
  }

  async function save(record: SceneRecord): Promise<void> {
    await Promise.allSettled([files.write(backupPath(record.scene.id), sealedBytes(record))])
  }

  async function refresh(record: SceneRecord): Promise<void> {
    const found = await files.read(backupPath(record.scene.id)).catch(() => null)
    const wanted = sealedBytes(record)
    const isSame = found?.length === wanted.length && found.every((byte, at) => byte === wanted[at])
    if (!isSame) await save(record)
  }

  async function findLost({ scenes, setAside }: StoredScenes): Promise<StoredScenes> {
    const lost: StoredScenes = { scenes: {}, setAside: {} }
    for (const path of await files.list(BACKUPS_FOLDER)) {
      const sceneId = sceneIdOfFile(path)
      if (sceneId in scenes || sceneId in setAside) continue
      addStoredScene(lost, sceneId, await readSealed(files, path, sceneRecordSchema))
    }
    return lost
  }

  return {
    save: (record) => inTurn(() => save(record)),
    refresh: (record) => inTurn(() => refresh(record)),
    findLost: (stored) => inTurn(() => findLost(stored)),
    remove: (sceneId) => inTurn(() => files.remove(backupPath(sceneId))),
    removeAll: () => inTurn(() => files.remove(BACKUPS_FOLDER)),
    settled: () => last,
  }
}
