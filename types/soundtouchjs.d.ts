declare module 'soundtouchjs' {
  /** Samples are interleaved stereo. */
  interface SampleQueue {
    frameCount: number
    putSamples(samples: Float32Array, position: number, frames: number): void
    receiveSamples(into: Float32Array, frames: number): void
  }

  export class SoundTouch {
    pitch: number
    stretch: {
      setParameters(
        sampleRate: number,
        sequenceMs: number,
        seekWindowMs: number,
        overlapMs: number
      ): void
    }
    inputBuffer: SampleQueue
    outputBuffer: SampleQueue
    process(): void
  }
}
