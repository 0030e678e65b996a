import type { CameraFrame } from '@config/types/frame'
import type { ActEvent, FigureEvent, Take } from '@config/types/performance'
import type { Placement } from '@config/types/scene'
import { createEngine } from '@modules/performance/engine'
import { DUELLISTS, filmCue, mark, takeOf } from '@test/fixtures/takes'
import { grid, photographAll, type PictureJob, savePicture } from '../studio/darkroom'
import { camera } from '../studio/posed'

const FRAMES = 8
const CELL = { width: 250, height: 200 }

interface Strip {
  take: Take
  timesMs: number[]
  /** Without one, the camera follows the first figure. */
  view?: CameraFrame
}

const TWO_SHOT = camera([0, 1.7, 5.6], [0, 1.15, 0.9], 40)
const SKY_SHOT = camera([0, 2.6, 7.5], [0, 2.2, 0], 44)
const BLOW_MS = [70, 170, 230, 275, 330, 400, 480, 600]
const SHOT_MS = [60, 140, 190, 250, 320, 420, 520, 650]

const every = (stepMs: number, fromMs = stepMs): number[] =>
  Array.from({ length: FRAMES }, (_, index) => fromMs + index * stepMs)
const acts = (everyMs: number, ...kinds: ActEvent['kind'][]): FigureEvent[] =>
  kinds.map((kind, index) => ({ at: index * everyMs, kind }))
const acted = (placements: Placement[], hero: FigureEvent[]): Take =>
  takeOf({ placements }, { durationMs: 6000, figures: { hero } })

function solo(
  modelId: string,
  weaponId: string | null,
  fields: Partial<Placement> = {}
): Placement[] {
  const hero = mark('hero', modelId, { x: -1.5, rotY: 1, ...fields })
  return weaponId ? [hero, mark('weapon', weaponId, { holderId: 'hero' })] : [hero]
}

function threeSwings(placements: Placement[], view?: CameraFrame): Strip[] {
  const take = acted(placements, acts(1000, 'swing', 'swing', 'swing'))
  return [0, 1000, 2000].map((startMs) => ({
    take,
    view,
    timesMs: BLOW_MS.map((ms) => startMs + ms),
  }))
}

const TARGET = mark('target', 'zip', { x: 1.7, z: 0.5, rotY: -1 })
const DASH: FigureEvent = { at: 0, kind: 'go', x: 4.5, z: 0.5 }
const SHIP = solo('swift', null, { x: 0, y: 3 })

const SHEETS: Record<string, Strip[]> = {
  blades: [
    ...threeSwings(DUELLISTS, TWO_SHOT),
    ...threeSwings(solo('tavi', 'leaf-blade', { rotY: 0.5 })),
  ],
  fighting: [
    ...threeSwings(solo('tavi', null)),
    ...['zapper', 'leaf-blade', null].map((weaponId) => ({
      take: acted([...solo('tavi', weaponId, { z: 1 }), TARGET], acts(0, 'fire')),
      timesMs: SHOT_MS,
      view: TWO_SHOT,
    })),
  ],
  moving: [
    { take: acted(solo('tavi', null, { rotY: 1.4 }), acts(0, 'walk')), timesMs: every(80, 300) },
    { take: acted(solo('tavi', null), [DASH]), timesMs: every(50, 700) },
    {
      take: acted(solo('morva', 'moon-blade'), [DASH, { at: 800, kind: 'swing' }]),
      timesMs: every(90, 650),
    },
    {
      take: acted(solo('morva', 'moon-blade'), [
        ...acts(0, 'fly'),
        { ...DASH, at: 900 },
        { at: 2800, kind: 'fly' },
      ]),
      timesMs: [150, 350, 800, 1150, 1700, 3050, 3300, 3500],
    },
    { take: acted(solo('tavi', 'leaf-blade'), acts(0, 'fall')), timesMs: every(110) },
    { take: acted(solo('morva', null), acts(1000, 'fall', 'enter')), timesMs: every(85, 1000) },
  ],
  walks: ['oli', 'umbra', 'zip', 'grumbo', 'rivet'].map((modelId) => ({
    take: acted(solo(modelId, null, { rotY: 0.8 }), acts(0, 'walk')),
    timesMs: every(80, 300),
  })),
  presence: [
    {
      take: takeOf({
        placements: [
          ...solo('tavi', null, { x: -0.8, z: 1.5, rotY: 0.3 }),
          { ...TARGET, x: 0.9, rotY: 0.2 },
        ],
        cues: [filmCue(0, 'hero', 'tavi-1')],
      }),
      timesMs: every(300, 750),
      view: TWO_SHOT,
    },
    {
      take: acted(solo('zip', 'zapper', { startsOffstage: true, rotY: 0.3 }), acts(0, 'enter')),
      timesMs: every(90),
    },
    { take: acted(solo('moon-blade', null), acts(0, 'swing')), timesMs: [0, ...BLOW_MS.slice(1)] },
    { take: acted(solo('zapper', null), acts(800, 'fire', 'fall')), timesMs: every(220, 0) },
  ],
  ships: [
    { take: acted(SHIP, acts(0, 'fly')), timesMs: every(520), view: SKY_SHOT },
    { take: acted(SHIP, acts(0, 'swing')), timesMs: every(80), view: SKY_SHOT },
    { take: acted([...SHIP, TARGET], acts(0, 'fire')), timesMs: SHOT_MS, view: SKY_SHOT },
    { take: acted(SHIP, acts(0, 'fall')), timesMs: every(195), view: SKY_SHOT },
    { take: acted(SHIP, acts(0, 'fall')), timesMs: every(150, 1640), view: SKY_SHOT },
  ],
}

function actionSheet(name: string, strips: Strip[]): PictureJob {
  return async (photograph) => {
    const shots = strips.flatMap(({ take, timesMs, view }) =>
      timesMs.map(createEngine(take).frameAt).map((frame) => {
        const [{ x, y, z }] = frame.figures
        const following = camera([x, y + 1.6, z + 4.6], [x, y + 1.05, z], 36)
        return { ...CELL, frame: { ...frame, camera: view ?? following } }
      })
    )
    await savePicture(
      `out/sheets/${name}.jpg`,
      grid(await photographAll(photograph, shots), FRAMES)
    )
  }
}

/** Each action as a strip of frames, performed by the real engine. */
export const ACTION_SHEETS = Object.fromEntries(
  Object.entries(SHEETS).map(([name, strips]) => [name, actionSheet(name, strips)])
)
