import { useEffect, useState } from 'react'
import { useServices } from '@context/ServicesContext'
import type { FilePath } from '@services/files'

interface OpenedFile {
  /** Null while the file opens, and if there is none. */
  uri: string | null
  isMissing: boolean
}

const OPENING: OpenedFile = { uri: null, isMissing: false }
const MISSING: OpenedFile = { uri: null, isMissing: true }

/** An address for a stored file, good for as long as the component shows that path. */
export function useFileUri(path: FilePath | null): OpenedFile {
  const { files } = useServices()
  const [opened, setOpened] = useState<{ path: FilePath; file: OpenedFile } | null>(null)

  useEffect(() => {
    if (path === null) return
    let isWanted = true
    const opening = files.uri(path).catch(() => null)
    void opening.then((found) => {
      if (isWanted)
        setOpened({ path, file: found ? { uri: found.uri, isMissing: false } : MISSING })
    })
    return () => {
      isWanted = false
      setOpened(null)
      void opening.then((found) => found?.release())
    }
  }, [files, path])

  if (path === null) return MISSING
  return opened?.path === path ? opened.file : OPENING
}
