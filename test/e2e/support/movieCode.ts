import { BlobSource, CanvasSink, Input, MP4 } from 'mediabunny'

export async function decode({ uri, timesMs, size, sampleRate }) {
  const file = await (await fetch(uri)).blob()
  const video = await new Input({
    formats: [MP4],
    source: new BlobSource(file),
  }).getPrimaryVideoTrack()
  const sink = new CanvasSink(video)
  const pen = new OffscreenCanvas(size.width, size.height).getContext('2d', {
    willReadFrequently: true,
  })
  pen.imageSmoothingQuality = 'high'
  const frames = []
  for (const ms of timesMs) {
    pen.drawImage((await sink.getCanvas((ms + 1) / 1000)).canvas, 0, 0, size.width, size.height)
    frames.push(new Uint8Array(pen.getImageData(0, 0, size.width, size.height).data.buffer))
  }
  const sound = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(
    await file.arrayBuffer()
  )
  return {
    sizeBytes: file.size,
    frameCount: (await video.computePacketStats()).packetCount,
    durationMs: Math.round((await video.computeDuration()) * 1000),
    isFullRange: (await video.getColorSpace()).fullRange,
    frames,
    left: sound.getChannelData(0),
    right: sound.getChannelData(1),
  }
}
