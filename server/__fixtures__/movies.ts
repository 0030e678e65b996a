import { readFileSync } from 'node:fs'
import path from 'node:path'
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  type InputTrack,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny'

/** One second of a plain colour and a tone: H.264 1280×720 at 30 fps, and AAC. */
export const SHORT_MOVIE = readFileSync(path.join(__dirname, 'one-second.mp4'))

interface MovieRecipe {
  seconds?: number
  /** Spread over the frames as H.264 filler data, which players skip. */
  extraBytes?: number
  width?: number
  silent?: boolean
  indexLast?: boolean
}

async function loopPackets(track: InputTrack, seconds: number): Promise<EncodedPacket[]> {
  const packets: EncodedPacket[] = []
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet)
  const { duration } = packets[0]
  return Array.from({ length: Math.round(seconds / duration) }, (_, index) =>
    packets[index % packets.length].clone({ timestamp: index * duration, duration })
  )
}

function fillerUnit(bytes: number): Buffer {
  const unit = Buffer.alloc(bytes + 6, 0xff)
  unit.writeUInt32BE(unit.length - 4)
  unit[4] = 12
  unit[unit.length - 1] = 0x80
  return unit
}

/** Repeats the short movie's packets, and lays the file out as the app does. */
export async function makeMovie(recipe: MovieRecipe): Promise<Buffer> {
  const { seconds = 1, extraBytes = 0, width = 1280, silent, indexLast } = recipe
  const input = new Input({ formats: [MP4], source: new BufferSource(new Uint8Array(SHORT_MOVIE)) })
  const [videoTrack] = await input.getVideoTracks()
  const [audioTrack] = await input.getAudioTracks()
  const frames = await loopPackets(videoTrack, seconds)
  const sounds = silent ? [] : await loopPackets(audioTrack, seconds)

  const format = new Mp4OutputFormat({ fastStart: indexLast ? false : 'reserve' })
  const output = new Output({ format, target: new BufferTarget() })
  const video = new EncodedVideoPacketSource('avc')
  const audio = new EncodedAudioPacketSource('aac')
  output.addVideoTrack(video, { maximumPacketCount: frames.length })
  if (!silent) output.addAudioTrack(audio, { maximumPacketCount: sounds.length })
  await output.start()

  const videoConfig = { ...(await videoTrack.getDecoderConfig())!, codedWidth: width }
  const audioConfig = (await audioTrack.getDecoderConfig())!
  const filler = fillerUnit(Math.round(extraBytes / frames.length))
  for (const frame of frames) {
    const data = new Uint8Array(Buffer.concat([frame.data, filler]))
    await video.add(frame.clone({ data }), { decoderConfig: videoConfig })
  }
  for (const sound of sounds) await audio.add(sound, { decoderConfig: audioConfig })
  await output.finalize()
  return Buffer.from(output.target.buffer!)
}
