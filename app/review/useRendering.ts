import { type RefObject, useEffect, useState } from 'react'
import type { RendererPage } from '@components/renderer-host/types'
import type { Movie, RenderFailure } from '@config/types/movie'
import { useServices } from '@context/ServicesContext'
import { useSound } from '@context/SoundContext'
import { useIsForeground } from '@hooks/useIsForeground'
import { useAppDispatch } from '@hooks/useStore'
import { createRenderHost, type RenderHost, WATCH_MS } from '@modules/rendering/host'
import { RenderError } from '@modules/rendering/protocol'
import { type MovieTiming, movieTiming } from '@modules/titles/timing'
import { StorageFullError } from '@services/files'
import { noticeShown } from '@state/slices/noticeSlice'
import { failMovie, finishMovie, loadTake } from '@state/workflows/movies'

export interface Rendering {
  html: string
  host: RenderHost
  timing: MovieTiming
}

function failureOf(error: unknown): RenderFailure {
  if (error instanceof RenderError) return error.failure
  return error instanceof StorageFullError ? 'storageFull' : 'unknown'
}

/** Makes the movie while the caller is mounted. It always ends up ready or failed. */
export function useRendering(
  { id, filePath, posterPath }: Movie,
  page: RefObject<RendererPage | null>
): { rendering: Rendering | null; doneMs: number } {
  const dispatch = useAppDispatch()
  const { assets, files } = useServices()
  const { readSource } = useSound()
  const isForeground = useIsForeground()
  const [rendering, setRendering] = useState<Rendering | null>(null)
  const [doneMs, setDoneMs] = useState(0)

  useEffect(() => {
    let host: RenderHost | undefined
    let isWanted = true

    async function render(): Promise<void> {
      const [take, html] = await Promise.all([dispatch(loadTake(id)), assets.readRendererPage()])
      if (!take) throw new RenderError('missingFile')
      if (!isWanted) throw new RenderError('cancelled')
      host = createRenderHost({
        take,
        send: (text) => page.current?.send(text),
        read: readSource,
        openWriter: () => files.openWriter(filePath),
        savePoster: (jpeg) => files.write(posterPath, jpeg),
        onProgress: setDoneMs,
      })
      setRendering({ html, host, timing: movieTiming(take) })
      const { sizeBytes, lacksVoice } = await host.result
      if (lacksVoice) dispatch(noticeShown({ key: 'review.lacksVoice' }))
      await dispatch(finishMovie(id, sizeBytes))
    }

    render().catch((error: unknown) => dispatch(failMovie(id, failureOf(error))))
    return () => {
      isWanted = false
      host?.stop('cancelled')
    }
  }, [id, filePath, posterPath, page, dispatch, assets, files, readSource])

  useEffect(() => {
    if (!rendering || !isForeground) return
    const watching = setInterval(rendering.host.watch, WATCH_MS)
    return () => clearInterval(watching)
  }, [rendering, isForeground])

  return { rendering, doneMs }
}
