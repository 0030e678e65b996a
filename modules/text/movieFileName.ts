/** Four bytes each at most, which keeps the name inside every file system's 255. */
const LONGEST_NAME = 50

/** A scene's title as a file name that every system takes. */
export function movieFileName(title: string): string {
  const words = title.replace(/[\u0000-\u001f\\/:*?"<>|#%[\]{}^`]+/g, ' ').replace(/\s+/g, ' ')
  const name = [...words]
    .slice(0, LONGEST_NAME)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '')
  return `${name || 'Scenonaut'}.mp4`
}
