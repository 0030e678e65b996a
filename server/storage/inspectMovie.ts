import type { FileHandle } from 'node:fs/promises'
import { BufferSource, Input, MP4 } from 'mediabunny'
import { MAX_UPLOAD_SECONDS } from '../limits'
import { Refusal } from '../refusal'

/** The index of the longest movie fits in here several times over. */
export const HEAD_BYTES = 2 * 1024 * 1024

const WIDTH = 1280
const HEIGHT = 720
const BOX_HEADER_BYTES = 16
const MAX_BOXES = 6

async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer
}

/** Mediabunny reads boxes in any order and forgives a missing end, so the layout is checked here. */
async function findIndexEnd(file: FileHandle, totalBytes: number): Promise<number> {
  const boxes: { type: string; end: number }[] = []
  for (let count = 0, end = 0; count < MAX_BOXES && boxes.length < 3; count++) {
    const header = await readAt(file, end, BOX_HEADER_BYTES)
    const type = header.toString('latin1', 4, 8)
    const size = header.readUInt32BE(0)
    if (type !== 'free' && type !== ['ftyp', 'moov', 'mdat'][boxes.length]) break
    end += size === 1 ? Number(header.readBigUInt64BE(8)) : size
    if (end > totalBytes) throw new Refusal('cut-short')
    if (type !== 'free') boxes.push({ type, end })
  }
  const [, index, media] = boxes
  if (media?.end !== totalBytes) throw new Refusal('not-a-movie')
  return index.end
}

/** In seconds, or null if the tracks aren't the two that the app makes. */
async function readDuration(input: Input): Promise<number | null> {
  const [video] = await input.getVideoTracks()
  const [audio] = await input.getAudioTracks()
  const isOurs =
    (await input.getTracks()).length === 2 &&
    (await audio?.getCodec()) === 'aac' &&
    (await video?.getCodec()) === 'avc' &&
    (await video.getCodedWidth()) === WIDTH &&
    (await video.getCodedHeight()) === HEIGHT
  return isOurs ? input.computeDuration() : null
}

/** Refuses what isn't a whole movie of ours. It needs only the file's first HEAD_BYTES. */
export async function inspectMovie(file: FileHandle, totalBytes: number): Promise<void> {
  const head = await readAt(file, 0, await findIndexEnd(file, totalBytes))
  const input = new Input({ formats: [MP4], source: new BufferSource(head) })
  const seconds = await readDuration(input).catch(() => null)
  input.dispose()
  if (!seconds) throw new Refusal('not-a-movie')
  if (seconds > MAX_UPLOAD_SECONDS) throw new Refusal('too-long')
}
