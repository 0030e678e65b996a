import type { FileHandle } from 'node:fs/promises'
import { CustomSource, Input, MP4 } from 'mediabunny'
import { MOVIE_SIZE } from '@config/movieFormat'
import { MAX_UPLOAD_SECONDS } from '../limits'
import { Refusal } from '../refusal'

/** The index of the longest movie fits in here several times over. */
export const HEAD_BYTES = 2 * 1024 * 1024

const BOX_HEADER_BYTES = 16
const MAX_BOXES = 6

async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer
}

/** Mediabunny reads boxes in any order and forgives a missing end, so the layout is checked here. */
async function checkLayout(file: FileHandle, totalBytes: number): Promise<void> {
  const awaited = ['ftyp', 'moov', 'mdat']
  let end = 0
  for (let count = 0; count < MAX_BOXES && awaited.length > 0; count++) {
    const header = await readAt(file, end, BOX_HEADER_BYTES)
    const type = header.toString('latin1', 4, 8)
    if (type === awaited[0]) awaited.shift()
    else if (type !== 'free') break
    const size = header.readUInt32BE(0)
    end += size === 1 ? Number(header.readBigUInt64BE(8)) : size
    if (end > totalBytes) throw new Refusal('cut-short')
  }
  if (awaited.length > 0 || end < totalBytes) throw new Refusal('not-a-movie')
}

/** In seconds, or null if the tracks aren't the two that the app makes. */
async function readDuration(input: Input): Promise<number | null> {
  const [video] = await input.getVideoTracks()
  const [audio] = await input.getAudioTracks()
  const isOurs =
    (await input.getTracks()).length === 2 &&
    (await audio?.getCodec()) === 'aac' &&
    (await video?.getCodec()) === 'avc' &&
    (await video.getCodedWidth()) === MOVIE_SIZE.width &&
    (await video.getCodedHeight()) === MOVIE_SIZE.height
  return isOurs ? input.computeDuration() : null
}

/** Refuses what isn't a whole movie of ours. It needs only the file's first HEAD_BYTES. */
export async function inspectMovie(file: FileHandle, totalBytes: number): Promise<void> {
  await checkLayout(file, totalBytes)
  const source = new CustomSource({
    // The final size, or Mediabunny would leave out the frames that have yet to arrive.
    getSize: () => totalBytes,
    read: (start, end) => readAt(file, start, end - start),
  })
  const input = new Input({ formats: [MP4], source })
  const seconds = await readDuration(input).catch(() => null)
  input.dispose()
  if (!seconds) throw new Refusal('not-a-movie')
  if (seconds > MAX_UPLOAD_SECONDS) throw new Refusal('too-long')
}
