import type { Page } from '@playwright/test'
import { MODELS } from '@config/catalog/models'
import { WORLDS } from '@config/catalog/worlds'
import { MAX_PLACEMENTS } from '@config/limits'
import type { Frame } from '@config/types/frame'
import { CAMERA_SLOTS } from '@config/types/scene'
import { TAU } from '@modules/math/scalar'
import { createEngine } from '@modules/performance/engine'
import { EXPO_GL } from '@test/doubles/expoGlLimits'
import { mark, seededTake, takeOf } from '@test/fixtures/takes'
import { camera } from '@tools/pictures/studio/posed'
import { openStudio, type Shoot } from '@tools/pictures/studio/studio'
import { test as base, expect } from './support/app'
import { LARGEST_SAFE_SHARE, worstFlashingShare } from './support/flashes'

const SIZE = { width: 96, height: 54 }
const FRAMES_PER_SECOND = 30

/** Makes the page's GL throw wherever a phone's would throw, or silently do something else. */
function holdGlToExpo(page: Page) {
  return page.evaluate(({ methods, refusedParameters }) => {
    const { prototype } = WebGL2RenderingContext
    for (const [name, { value: original }] of Object.entries(
      Object.getOwnPropertyDescriptors(prototype)
    )) {
      if (typeof original !== 'function' || name === 'constructor') continue
      prototype[name] = function (...values) {
        const isRefused =
          !methods.includes(name) ||
          (name === 'getParameter' &&
            refusedParameters.some((parameter) => this[parameter] === values[0])) ||
          (name === 'bufferSubData' && values.length > 3)
        if (isRefused) throw new Error(`expo-gl doesn't implement this call of ${name}`)
        return original.apply(this, values)
      }
    }
  }, EXPO_GL)
}

const test = base.extend<{ shoot: Shoot }>({
  shoot: async ({ page }, provide) => {
    await holdGlToExpo(page)
    await provide(await openStudio(page))
  },
})

const colorsOf = (pixels: Uint8Array) => new Uint32Array(new Uint8Array(pixels).buffer)
const countColors = (pixels: Uint8Array) => new Set(colorsOf(pixels)).size

function countChanges(one: Uint8Array, other: Uint8Array) {
  const others = colorsOf(other)
  return colorsOf(one).filter((color, index) => color !== others[index]).length
}

test('the GL guard refuses what expo-gl lacks', async ({ page }) => {
  await holdGlToExpo(page)
  for (const call of [
    'fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0)',
    'getParameter(gl.RENDERBUFFER_BINDING)',
  ]) {
    const script = `{ const gl = document.createElement('canvas').getContext('webgl2'); gl.${call} }`
    await expect(page.evaluate(script)).rejects.toThrow("expo-gl doesn't implement")
  }
})

test('every world is drawn at both details, with motes that drift', async ({ shoot }) => {
  const size = { width: 256, height: 144 }
  for (const { id: worldId } of WORLDS.all) {
    const frame = createEngine(takeOf({ worldId })).frameAt(0)
    const full = await shoot({ ...size, frame })
    const light = await shoot({ ...size, frame, detail: 'light' })
    const later = await shoot({ ...size, frame: { ...frame, timeMs: 1500 }, detail: 'light' })
    expect.soft(countColors(full), worldId).toBeGreaterThan(3000)
    expect.soft(countColors(light), `light ${worldId}`).toBeGreaterThan(3000)
    expect.soft(countChanges(light, later), `motes of ${worldId}`).toBeGreaterThan(5)
  }
})

for (const kind of ['character', 'weapon', 'ship']) {
  test(`every action of every ${kind} moves it`, async ({ shoot }) => {
    const y = kind === 'ship' ? 3 : 0
    const view = camera([0, y + 1.5, 6], [0, y + 1, 0], 40)
    for (const { id, actions } of MODELS.all.filter((model) => model.kind === kind)) {
      // With no world or effects, and against the same instant of idling, only the action can differ.
      const picture = (events) => {
        const take = takeOf(
          { placements: [mark('actor', id, { y, rotY: 0.8 })] },
          { figures: { actor: events } }
        )
        const frame = { ...createEngine(take).frameAt(300), effects: [], camera: view }
        return shoot({ width: 96, height: 96, frame, cutOut: true })
      }
      const idle = await picture([])
      expect.soft(countColors(idle), id).toBeGreaterThan(30)
      for (const action of actions) {
        expect
          .soft(countChanges(idle, await picture([{ at: 0, kind: action }])), `${id}: ${action}`)
          .toBeGreaterThan(40)
      }
    }
  })
}

test('every effect, and the selection ring, shows in the picture', async ({ shoot }) => {
  const frame = createEngine(seededTake({ seed: 1, figures: 4, durationMs: 1000 })).frameAt(0)
  const draw = (changes: Partial<Frame>, ringedIds?: string[]) =>
    shoot({
      width: 192,
      height: 108,
      detail: 'light',
      ringedIds,
      frame: { ...frame, camera: camera([0, 4, 8], [0, 1, 0], 50), ...changes },
    })
  const plain = await draw({})
  expect(countChanges(plain, await draw({}))).toBe(0)
  expect(countChanges(plain, await draw({}, [frame.figures[0].id]))).toBeGreaterThan(20)
  for (const kind of ['bolt', 'muzzle', 'clash', 'impact', 'dust', 'explosion'] as const) {
    const effect = {
      kind,
      x: 0,
      y: 1.5,
      z: 3,
      progress: 0.3,
      direction: { x: 1, y: 0, z: 0 },
      color: '#19f5c8',
      size: 1,
      seed: 1,
    }
    expect.soft(countChanges(plain, await draw({ effects: [effect] })), kind).toBeGreaterThan(40)
  }
})

/** Two rings of figures face each other, while Fire and the cameras are tapped ten times a second. */
function crossfire(worldId: string, staggerMs: number) {
  const characters = MODELS.all.filter(({ kind }) => kind === 'character')
  const placements = characters.slice(0, MAX_PLACEMENTS).map(({ id }, index) => {
    const angle = (Math.floor(index / 2) / 6) * TAU + 0.4
    const [radius, rotY] = index % 2 === 0 ? [1.4, angle] : [4, angle + Math.PI]
    return mark(id, id, { x: Math.sin(angle) * radius, z: Math.cos(angle) * radius, rotY })
  })
  const taps = (index: number) =>
    Array.from({ length: 30 }, (_, tap) => ({ at: index * staggerMs + tap * 100, kind: 'fire' }))
  const take = takeOf(
    { worldId, placements },
    {
      figures: Object.fromEntries(placements.map(({ id }, index) => [id, taps(index)])),
      cuts: taps(0).map(({ at }, tap) => ({ at, slot: CAMERA_SLOTS[tap % 3] })),
    }
  )
  const [wide, close, shoulder] = take.scene.cameras
  const cameras = [
    wide,
    { ...close, shot: 'close', targetPlacementId: placements[0].id },
    { ...shoulder, shot: 'shoulder', targetPlacementId: placements[1].id },
  ]
  return createEngine({ ...take, scene: { ...take.scene, cameras } })
}

for (const [timing, worldId, staggerMs] of [
  ['together', 'comet-forge', 0],
  ['in turn', 'eclipse-citadel', 30],
] as const) {
  test(`twelve figures firing ${timing} flash no more than three times a second`, async ({
    shoot,
  }) => {
    const engine = crossfire(worldId, staggerMs)
    const timesMs = Array.from(
      { length: 40 },
      (_, frame) => 600 + (frame * 1000) / FRAMES_PER_SECOND
    )
    expect(
      engine.momentsBetween(600, 1900).filter(({ kind }) => kind === 'shot').length
    ).toBeGreaterThanOrEqual(3 * MAX_PLACEMENTS)
    for (const slot of [...CAMERA_SLOTS, null]) {
      const frames = []
      for (const timeMs of timesMs) {
        const frame = engine.frameAt(timeMs)
        if (slot) frame.camera = engine.cameraAt(timeMs, slot)
        frames.push(await shoot({ ...SIZE, detail: 'light', frame }))
      }
      const share = worstFlashingShare({ ...SIZE, frames, framesPerSecond: FRAMES_PER_SECOND })

      expect.soft(share, slot ? `camera ${slot}` : 'cutting').toBeLessThan(LARGEST_SAFE_SHARE)
    }
  })
}

test('the flash measure fails a strobe, and passes three flashes a second', async ({ shoot }) => {
  const pictureOf = (worldId: string) =>
    shoot({ ...SIZE, detail: 'light', frame: createEngine(takeOf({ worldId })).frameAt(0) })
  const filled = (...color: number[]) =>
    Uint8Array.from({ length: SIZE.width * SIZE.height * 4 }, (_, index) => color[index % 4])
  const strobe = (pictures: Uint8Array[], framesEach: number) => {
    const frames = Array.from(
      { length: 40 },
      (_, frame) => pictures[Math.floor(frame / framesEach) % 2]
    )
    return worstFlashingShare({ ...SIZE, frames, framesPerSecond: FRAMES_PER_SECOND })
  }
  const dayAndNight = [await pictureOf('sky-reef'), await pictureOf('comet-forge')]
  expect(strobe(dayAndNight, 4)).toBeGreaterThan(LARGEST_SAFE_SHARE)
  expect(strobe(dayAndNight, 5)).toBe(0)
  const redAndEquallyBrightGrey = [filled(255, 0, 0, 255), filled(127, 127, 127, 255)]
  expect(strobe(redAndEquallyBrightGrey, 4)).toBe(1)
})
