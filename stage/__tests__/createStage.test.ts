import { Mesh } from 'three'
import { createEngine } from '@modules/performance/engine'
import { DUELLISTS, mark, seededTake, takeOf } from '@test/fixtures/takes'
import { createMemoryServices } from '@test/stand-ins/memoryServices'
import { contentsOf } from '../contents'
import { createStage } from '../createStage'

const SIZE = { width: 400, height: 800 }
const VIEW = { position: { x: 0, y: 2, z: 8 }, target: { x: 0, y: 1, z: 0 }, fov: 50 }

async function stageWith(
  placements,
  { read = jest.fn(createMemoryServices().assets.read), inset = undefined, events = [] } = {}
) {
  const take = takeOf({ placements }, { figures: { hero: events } })
  const stage = createStage(read)
  await stage.load(contentsOf(take.scene), 'light')
  stage.show({ frame: { ...createEngine(take).frameAt(1000), camera: VIEW }, inset }, SIZE)
  return { stage, read }
}

const meshesOf = (root) => root.getObjectsByProperty('isMesh', true) as Mesh[]
const castOf = (stage) => meshesOf(stage.action).filter(({ name }) => name === 'cast')

describe('loading', () => {
  it('reads only what the scene uses, and each file once', async () => {
    const { stage, read } = await stageWith([mark('one', 'tavi'), mark('twin', 'tavi')])
    await stage.load({ worldId: 'treetop-command', modelIds: ['tavi', 'zip'] }, 'light')
    expect(read.mock.calls.flat()).toEqual([
      'worlds/light/treetop-command.glb',
      'characters/light/tavi.glb',
      'characters/light/zip.glb',
    ])
    expect(castOf(stage)).toHaveLength(2)
  })

  it('frees a model that is no longer used, and everything on leaving', async () => {
    const { stage } = await stageWith(DUELLISTS)
    const held = new Set(
      meshesOf(stage.scene).flatMap(({ geometry, material }) => [geometry, material].flat())
    )
    for (const owned of held) owned.addEventListener('dispose', () => held.delete(owned))
    const models = castOf(stage).map(({ geometry }) => geometry)

    await stage.load({ worldId: 'treetop-command', modelIds: ['tavi'] }, 'light')
    expect(models.filter((geometry) => held.has(geometry))).toHaveLength(1)
    stage.dispose()
    await Promise.resolve()
    expect(held.size).toBe(0)
  })

  it('keeps the newest of two loads, though the older ends last', async () => {
    const { stage, read } = await stageWith([])
    const scenery = meshesOf(stage.scenery)
    const older = stage.load({ worldId: 'sky-reef', modelIds: [] }, 'light')
    await stage.load({ worldId: 'treetop-command', modelIds: [] }, 'light')
    await older
    expect(read).toHaveBeenCalledTimes(2)
    expect(meshesOf(stage.scenery).map(({ id }) => id)).toEqual(scenery.map(({ id }) => id))
  })

  it('rejects a damaged file, and reads it again next time', async () => {
    const { stage, read } = await stageWith([])
    const contents = { worldId: 'treetop-command', modelIds: ['zip'] }
    read.mockResolvedValueOnce(new Uint8Array(40))
    await expect(stage.load(contents, 'light')).rejects.toThrow()
    await expect(stage.load(contents, 'light')).resolves.toBeUndefined()
  })
})

it('shows a frame the same way, whatever it showed before', async () => {
  const take = seededTake({ seed: 3, figures: 6, durationMs: 9000 })
  const engine = createEngine(take)
  const { stage } = await stageWith(take.scene.placements)
  const stateAt = (timeMs) => {
    stage.show({ frame: engine.frameAt(timeMs) }, SIZE)
    return castOf(stage)
      .flatMap(({ matrixWorld, material }) => [
        ...matrixWorld.elements,
        ...(material.uniforms.boneRows.value ?? []),
      ])
      .join()
  }
  const times = Array.from({ length: 40 }, (_, index) => index * 217)
  const forwards = times.map(stateAt)
  expect(new Set(forwards).size).toBe(times.length)
  expect(forwards.join()).not.toContain('NaN')
  expect([...times].reverse().map(stateAt).reverse()).toEqual(forwards)
})

describe('touches', () => {
  it('centres the camera’s target in the part of the view that is clear', async () => {
    const { stage } = await stageWith([], { inset: { top: 100, right: 0, bottom: 300, left: 40 } })
    expect(stage.project(VIEW.target)).toEqual({ x: expect.closeTo(220), y: expect.closeTo(300) })
    expect(stage.project({ x: 0, y: 2, z: 9 })).toBeNull()
  })

  it('finds the point that a finger is on, and a far one for the sky', async () => {
    const { stage } = await stageWith([], { inset: { top: 100, right: 0, bottom: 300, left: 40 } })
    const point = { x: 1, y: 0.5, z: -2 }
    const found = { x: expect.closeTo(1), y: expect.closeTo(0.5), z: expect.closeTo(-2) }
    expect(stage.pointOnLevel(stage.project(point), 0.5)).toEqual(found)
    expect(stage.pointFacing(stage.project(point), { x: 3, y: 3, z: -2 })).toEqual(found)
    expect(stage.pointOnLevel({ x: 220, y: 0 }, 0).z).toBeLessThan(-10)
  })

  it('picks the front figure of two, and nobody who is offstage or elsewhere', async () => {
    const { stage } = await stageWith([
      mark('back', 'zip', { z: -2 }),
      mark('front', 'tavi'),
      mark('away', 'zip', { z: 2, startsOffstage: true }),
    ])
    expect(stage.pick(stage.project({ x: 0, y: 1, z: 0 }))).toBe('front')
    expect(stage.pick(stage.project({ x: 1.2, y: 1, z: 0 }))).toBeNull()
  })

  it('gives the smallest, farthest figure a touch area of 48 px', async () => {
    const { stage } = await stageWith([mark('tiny', 'zapper', { z: -5, scale: 0.5 })])
    const { x, y } = stage.project({ x: 0, y: 0.4, z: -5 })
    expect([-23.5, 23.5, 30].map((aside) => stage.pick({ x: x + aside, y }))).toEqual([
      'tiny',
      'tiny',
      null,
    ])
  })

  it('picks a fallen character where it lies', async () => {
    const { stage } = await stageWith([mark('hero', 'tavi', { rotY: Math.PI / 2 })], {
      events: [{ at: 0, kind: 'fall' }],
    })
    expect(stage.pick(stage.project({ x: -1.15, y: 0.4, z: 0 }))).toBe('hero')
    expect(stage.pick(stage.project({ x: 0, y: 1.5, z: 0 }))).toBeNull()
  })
})
