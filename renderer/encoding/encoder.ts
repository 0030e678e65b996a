import { registerAacEncoder } from '@mediabunny/aac-encoder'
import {
  AudioSample,
  AudioSampleSource,
  canEncodeVideo,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  type StreamTargetChunk,
  VideoSample,
  VideoSampleSource,
} from 'mediabunny'
import { FRAMES_PER_SECOND, MOVIE_SIZE } from '@config/movieFormat'
import { AUDIO_BITRATE, frameCount, videoBitrate } from '@modules/rendering/plan'
import { RenderError } from '@modules/rendering/protocol'
import { MIX_RATE, type MixBlock } from '@modules/sound/mixer'
import { samplesIn } from '@modules/sound/samples'
import type { Bridge } from '../bridge'

/** H.264 at level 3.1: High, and then Constrained Baseline. */
const PROFILES = ['avc1.64001f', 'avc1.42e01f']
const AAC_PACKET_SAMPLES = 1024
/** The encoder adds a packet at each end. The file's edit list skips the first. */
const SPARE_AAC_PACKETS = 4
/** Small enough for a phone's JavaScript to decode and write between two touches. */
const CHUNK_BYTES = 256 * 1024

/** Each call waits for the encoders and the disk to keep up, so memory stays flat. */
export interface MovieEncoder {
  /** Closes the frame. */
  addFrame(frame: VideoFrame): Promise<void>
  addSound(block: MixBlock): Promise<void>
  finish(): Promise<void>
  cancel(): void
}

async function openVideoSource(totalMs: number): Promise<VideoSampleSource> {
  // Android raises a variable bitrate that it thinks too low.
  const quality = new Quality({ bitrate: videoBitrate(totalMs), bitrateMode: 'constant' })
  for (const fullCodecString of PROFILES) {
    if (await canEncodeVideo('avc', { ...MOVIE_SIZE, quality, fullCodecString })) {
      return new VideoSampleSource({ codec: 'avc', quality, fullCodecString })
    }
  }
  throw new RenderError('noEncoder')
}

export async function openEncoder(totalMs: number, write: Bridge['write']): Promise<MovieEncoder> {
  const video = await openVideoSource(totalMs)
  // Many systems have no AAC encoder of their own, and Safari's has written silence.
  registerAacEncoder()
  const audio = new AudioSampleSource({
    codec: 'aac',
    quality: new Quality({ bitrate: AUDIO_BITRATE }),
  })
  const file = new WritableStream<StreamTargetChunk>({
    write: async ({ data, position }) => void (await write(data, position)),
  })
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new StreamTarget(file, { chunked: true, chunkSize: CHUNK_BYTES }),
  })
  output.addVideoTrack(video, {
    frameRate: FRAMES_PER_SECOND,
    maximumPacketCount: frameCount(totalMs),
  })
  output.addAudioTrack(audio, {
    maximumPacketCount:
      Math.ceil(samplesIn(totalMs, MIX_RATE) / AAC_PACKET_SAMPLES) + SPARE_AAC_PACKETS,
  })
  await output.start()

  return {
    addFrame(frame) {
      const sample = new VideoSample(frame)
      return video.add(sample).finally(() => sample.close())
    },
    addSound({ startMs, left, right }) {
      const data = new Float32Array(left.length * 2)
      data.set(left)
      data.set(right, left.length)
      const sample = new AudioSample({
        data,
        format: 'f32-planar',
        numberOfChannels: 2,
        sampleRate: MIX_RATE,
        timestamp: startMs / 1000,
      })
      return audio.add(sample).finally(() => sample.close())
    },
    finish: () => output.finalize(),
    // Cancelling repeats the error that led to it, and the caller has that one already.
    cancel: () => void output.cancel().catch(() => {}),
  }
}
