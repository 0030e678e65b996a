import { FRAMES_PER_SECOND } from '@config/movieFormat'
import { createEngine, type Engine } from '@modules/performance/engine'
import { frameCount, frameTimeMs } from '@modules/rendering/plan'
import { RenderError } from '@modules/rendering/protocol'
import { movieSources } from '@modules/sound/cues'
import { type DecodedSound, MIX_RATE, mixMovie } from '@modules/sound/mixer'
import { sourceKey } from '@modules/sound/sources'
import { movieTiming } from '@modules/titles/timing'
import type { Bridge, Job } from './bridge'
import { openEncoder } from './encoding/encoder'
import { openPicture, type Picture } from './picture/picture'
import { createPreview } from './preview'

const REPORT_EVERY_MS = 200
/** Counted in frames, so that the preview takes no larger share of a slow device's time. */
const PREVIEW_EVERY_FRAMES = 10

async function readAsset(bridge: Bridge, path: string): Promise<Uint8Array> {
  const bytes = await bridge.read({ kind: 'asset', path })
  if (!bytes) throw new RenderError('unknown', `Can't read ${path}`)
  return bytes
}

async function loadSounds(engine: Engine, bridge: Bridge): Promise<Map<string, DecodedSound>> {
  const decoder = new OfflineAudioContext(1, 1, MIX_RATE)
  const sounds = new Map<string, DecodedSound>()
  await Promise.all(
    movieSources(engine).map(async (source) => {
      const bytes = await (source.kind === 'clip'
        ? bridge.read(source)
        : readAsset(bridge, source.path))
      if (!bytes) return
      const sound = await decoder.decodeAudioData(bytes.slice().buffer)
      sounds.set(sourceKey(source), {
        channels: Array.from({ length: sound.numberOfChannels }, (_, index) =>
          sound.getChannelData(index)
        ),
        sampleRate: sound.sampleRate,
      })
    })
  )
  return sounds
}

export async function makeMovie({ take, smoothing }: Job, bridge: Bridge): Promise<void> {
  const { totalMs } = movieTiming(take)
  const engine = createEngine(take)
  const encoder = await openEncoder(totalMs, bridge.write)
  let picture: Picture | undefined
  try {
    const [opened, sounds] = await Promise.all([
      openPicture(engine, (path) => readAsset(bridge, path), smoothing),
      loadSounds(engine, bridge),
    ])
    picture = opened
    const preview = createPreview()
    picture.drawPoster()
    preview.update(picture.pixels)
    const poster = preview.toJpeg()
    const soundBlocks = mixMovie(engine, sounds)

    let reportedAt = performance.now()
    for (let index = 0; index < frameCount(totalMs); index++) {
      const block = index % FRAMES_PER_SECOND === 0 && soundBlocks.next().value
      if (block) await encoder.addSound(block)
      const frame = picture.draw(index)
      if (index % PREVIEW_EVERY_FRAMES === 0) preview.update(picture.pixels)
      if (performance.now() - reportedAt >= REPORT_EVERY_MS) {
        bridge.send({ type: 'progress', doneMs: frameTimeMs(index) })
        reportedAt = performance.now()
      }
      await encoder.addFrame(frame)
      await bridge.breathe()
    }
    await encoder.finish()
    bridge.send({ type: 'done', poster })
  } catch (error) {
    encoder.cancel()
    throw error
  } finally {
    picture?.dispose()
  }
}
