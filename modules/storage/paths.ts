export const SCENES_FOLDER = 'scenes'
export const BACKUPS_FOLDER = 'backups'

const ENDINGS = {
  clip: 'wav',
  moves: 'moves.json',
  thumbnail: 'thumbnail.jpg',
  take: 'take.json',
  movie: 'mp4',
  poster: 'poster.jpg',
} as const

export type SceneFileKind = keyof typeof ENDINGS

export function sceneFolder(sceneId: string): string {
  return `${SCENES_FOLDER}/${sceneId}`
}

export function sceneFilePath(sceneId: string, kind: SceneFileKind, fileId: string): string {
  return `${sceneFolder(sceneId)}/${fileId}.${ENDINGS[kind]}`
}

export function backupPath(sceneId: string): string {
  return `${BACKUPS_FOLDER}/${sceneId}`
}

/** The scene that a file or a backup belongs to. */
export function sceneIdOfFile(path: string): string {
  return path.split('/')[1]
}

/** Where a movie's copy under its title lies while other apps read it. */
export function sharedCopyFolder(moviePath: string): string {
  return moviePath.replace(/[^/]+$/, 'shared')
}
