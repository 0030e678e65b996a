import { randomUUID } from 'node:crypto'
import type { Performance } from '@config/types/performance'
import type { Placement, Scene } from '@config/types/scene'
import { makeTake } from '@modules/performance/take'
import type { SceneRecord } from '@modules/storage/sceneSchema'
import type { Files } from '@services/files'
import type { Services } from '@services/services'
import { createMemoryFiles } from '@test/stand-ins/memoryFiles'
import { createMemoryLinks } from '@test/stand-ins/memoryLinks'
import { createMemoryRecords } from '@test/stand-ins/memoryRecords'
import { selectMovie, selectScene } from '../selectors'
import { createStore } from '../store'
import { editScene } from '../workflows/editing'
import { launch } from '../workflows/launch'
import { keepMoves } from '../workflows/moves'
import { createMovie, finishMovie, keepLink } from '../workflows/movies'
import { flushSaves, saveSceneFile } from '../workflows/saving'
import { createScene, saveThumbnail } from '../workflows/scenes'
import format1 from './format1.json'

/** What outlives the app: its storage and the link server. */
export function createDevice(languages = ['en']) {
  return {
    files: createMemoryFiles(),
    records: createMemoryRecords(),
    links: createMemoryLinks(),
    system: { newId: () => randomUUID(), languages: () => languages },
  }
}

export function format1Device() {
  const device = createDevice()
  for (const [key, row] of Object.entries(format1.records))
    device.records.rows.set(key, JSON.stringify(row))
  for (const [path, file] of Object.entries(format1.files)) {
    const bytes = Array.isArray(file) ? file : new TextEncoder().encode(JSON.stringify(file))
    device.files.contents.set(path, new Uint8Array(bytes))
  }
  return device
}

export type Device = ReturnType<typeof createDevice>
export type RunningApp = Awaited<ReturnType<typeof launchOn>>

/** Launches the store, and leaves the sweep running. */
export async function launchOn(device: Device) {
  const { dispatch, getState } = createStore(device as unknown as Services)
  const { tidied } = await dispatch(launch())
  return {
    device,
    dispatch,
    getState,
    tidied,
    scene: (id: string) => selectScene(getState(), id)!,
    movie: (id: string) => selectMovie(getState(), id)!,
    notice: () => getState().notice?.key,
    change: (id: string, changes: Partial<Scene>, mergeKey?: string) =>
      dispatch(editScene(id, (scene) => ({ ...scene, ...changes }), { mergeKey })),
  }
}

export async function start(device = createDevice()) {
  const app = await launchOn(device)
  await app.tidied
  await app.dispatch(flushSaves())
  return app
}

export async function restart(app: RunningApp) {
  await app.dispatch(flushSaves())
  return start(app.device)
}

export function placed(id: string, modelId: string, holderId: string | null = null): Placement {
  return { id, modelId, holderId, x: 1, y: 0, z: -1, rotY: 0.5, scale: 1, startsOffstage: false }
}

export const VOICE = new Uint8Array([1, 2, 3])
export const MOVES: Performance = {
  durationMs: 3000,
  figures: {
    hero: [
      { at: 100, kind: 'go', x: 1, z: 2 },
      { at: 900, kind: 'swing' },
    ],
  },
  lines: [{ at: 500, cueId: 'spoken' }],
  cuts: [{ at: 1500, slot: 2 }],
}

export async function addVoice({ dispatch, change }: RunningApp, sceneId: string) {
  const filePath = await dispatch(saveSceneFile(sceneId, 'clip', VOICE))
  if (!filePath) return
  const cue = { placementId: 'hero', filmLineId: null, voiceClipId: null, notBeforeMs: 0 }
  change(sceneId, {
    clips: [
      {
        id: 'clip',
        placementId: 'hero',
        filePath,
        filter: 'pilot',
        durationMs: 600,
        envelope: '159951',
        caption: 'Привет! 👋🏽',
        createdAt: new Date().toISOString(),
      },
    ],
    cues: [
      { ...cue, id: 'spoken', source: 'voice', voiceClipId: 'clip', order: 0 },
      { ...cue, id: 'quoted', source: 'film', filmLineId: 'tavi-1', order: 1 },
    ],
  })
}

export async function addMovie(app: RunningApp, sceneId: string) {
  const movieId = await app.dispatch(createMovie(makeTake(app.scene(sceneId), MOVES, 'en', String)))
  if (!movieId) throw new Error('The take was not saved')
  await app.device.files.write(app.movie(movieId).filePath, new Uint8Array([4]))
  await app.device.files.write(app.movie(movieId).posterPath, new Uint8Array([5]))
  await app.dispatch(finishMovie(movieId))
  return movieId
}

/** A scene with one of everything: a held weapon, both kinds of line, moves and a shared movie. */
export async function addFinishedScene(app: RunningApp) {
  const { dispatch, device } = app
  const sceneId = dispatch(createScene('treetop-command'))!
  app.change(sceneId, {
    placements: [placed('hero', 'tavi'), placed('blade', 'leaf-blade', 'hero')],
    cameras: app.scene(sceneId).cameras.map((camera) => ({ ...camera, targetPlacementId: 'hero' })),
    crawl: { enabled: true, episode: 'Episode One', heading: 'Звезда', body: 'One\n\nTwo' },
    credits: [{ role: 'Director', name: 'Star Kid' }],
  })
  await addVoice(app, sceneId)
  await dispatch(keepMoves(sceneId, MOVES))
  await dispatch(saveThumbnail(sceneId, new Uint8Array([6])))
  const movieId = await addMovie(app, sceneId)
  const link = await upload(device)
  await dispatch(keepLink(movieId, link))
  return { sceneId, movieId, link }
}

export const upload = ({ links }: Device) =>
  links.upload('movie.mp4', { signal: new AbortController().signal, onProgress() {} })

/** The files without which something that a child made would be lost. */
export function filesNeededBy({ scene, movies }: SceneRecord) {
  return [
    scene.thumbnailPath ?? [],
    scene.performancePath ?? [],
    scene.clips.map((clip) => clip.filePath),
    movies.flatMap(({ state, takePath, filePath, posterPath }) =>
      state === 'ready' ? [takePath, filePath, posterPath] : takePath
    ),
  ].flat()
}

export const fromNewerVersion = (text: string) => text.replace('"format":1', '"format":2')

/** Rewrites a file's text, and gives its new bytes. */
export async function spoilFile(files: Files, path: string, spoil: (text: string) => string) {
  const text = new TextDecoder().decode(await files.read(path))
  await files.write(path, new TextEncoder().encode(spoil(text)))
  return files.read(path)
}

/**
 * Makes calls to a method, or only those for paths in `folder`, wait until `open` is called.
 * `reached` resolves at the first of them.
 */
export function hold<Name extends string>(
  service: Record<Name, (...args: never[]) => Promise<unknown>>,
  name: Name,
  folder = ''
) {
  const original = service[name]
  let open!: () => void
  const opened = new Promise<void>((resolve) => (open = resolve))
  const reached = new Promise<void>((resolve) => {
    service[name] = async (...args) => {
      if (!String(args[0]).startsWith(folder)) return original(...args)
      resolve()
      await opened
      return original(...args)
    }
  })
  return { open, reached }
}
