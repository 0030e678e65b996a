import { TRACKS } from '@config/catalog/tracks'
import { SHIP_HEIGHT } from '@config/limits'
import type { ActEvent, Take } from '@config/types/performance'
import { DUELLISTS, filmCue, mark, takeOf } from '@test/fixtures/takes'

const acts = (kind: ActEvent['kind'], ...times: number[]): ActEvent[] =>
  times.map((at) => ({ at, kind }))

/** Twenty seconds: Tavi and Morva trade words and blows, until Zip and a fly-by settle it. */
export function exampleTake(): Take {
  return takeOf(
    {
      trackId: TRACKS.all[0].id,
      placements: [
        ...DUELLISTS,
        mark('trooper', 'zip', { x: 3.3, z: -0.6, rotY: -0.8 }),
        mark('zapper', 'zapper', { holderId: 'trooper' }),
        mark('ship', 'swift', { x: -3.4, y: SHIP_HEIGHT.usual, z: -2, rotY: 0.9 }),
      ],
      cues: [
        filmCue(0, 'villain', 'morva-1'),
        filmCue(1, 'hero', 'tavi-1'),
        { ...filmCue(2, 'hero', 'tavi-2'), notBeforeMs: 16_200 },
      ],
    },
    {
      durationMs: 20_000,
      figures: {
        hero: acts('swing', 6500, 8700, 13_400),
        villain: [...acts('swing', 7600, 9800), ...acts('fall', 13_900)],
        trooper: acts('fire', 11_200, 11_800, 12_400),
        ship: acts('fly', 14_800),
      },
      cuts: [
        { at: 1800, slot: 2 },
        { at: 4000, slot: 3 },
        { at: 6200, slot: 1 },
        { at: 8300, slot: 2 },
        { at: 10_800, slot: 1 },
        { at: 17_400, slot: 3 },
      ],
    }
  )
}
