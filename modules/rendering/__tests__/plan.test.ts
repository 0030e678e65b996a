import { AUDIO_BITRATE, layersAt, videoBitrate } from '../plan'

const TIMING = { crawlMs: 6000, actionMs: 2000, creditsMs: 4000, totalMs: 12_000 }

test('the bitrate falls from 4 to 2.5 Mbit/s, which keeps any movie under 60 MB', () => {
  expect([videoBitrate(20_000), videoBitrate(180_000)]).toEqual([4_000_000, 2_500_000])
  for (let seconds = 2; seconds <= 180; seconds++) {
    expect(((videoBitrate(seconds * 1000) + AUDIO_BITRATE) * seconds) / 8).toBeLessThan(59e6)
  }
})

test('the titles dissolve in their own time, and cover none of the action', () => {
  expect(layersAt(TIMING, 3000)).toMatchObject({
    actionMs: null,
    titles: { part: 'crawl', opacity: 1 },
  })
  expect(layersAt(TIMING, 5650)).toMatchObject({ actionMs: 0, titles: { opacity: 0.5 } })
  expect(layersAt(TIMING, 6000)).toEqual({ actionMs: 0, titles: null, darkness: 0 })
  expect(layersAt(TIMING, 7999)).toEqual({ actionMs: 1999, titles: null, darkness: 0 })
  expect(layersAt(TIMING, 8350)).toMatchObject({
    actionMs: 2350,
    titles: { part: 'credits', opacity: 0.5 },
  })
  expect(layersAt(TIMING, 11_990).darkness).toBeCloseTo(1)
})
