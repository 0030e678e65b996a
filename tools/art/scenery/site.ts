import {
  BoxGeometry,
  type BufferGeometry,
  CircleGeometry,
  Color,
  Euler,
  Float32BufferAttribute,
  Matrix4,
  Quaternion,
  TorusGeometry,
  Vector3,
} from 'three'
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js'
import { seededRandom } from '@modules/math/noise'
import { clamp, lerp } from '@modules/math/scalar'
import { flip, weld } from '../kit/geometry'
import { type Finish, GLOW, MATTE, paint, type Paint } from '../kit/paint'
import { type FlatPoint, type Point, spline, times, vector } from '../kit/points'
import { lathe, orb, sweep } from '../kit/shapes'
import { DEGREE, polar } from './compass'
import { ALWAYS_SHOWN, cutawayTag, type Layer, type Scenery } from './scenery'

/** How far a curve may stray from true, for each metre of its distance from the stage's centre. */
const TOLERANCE = { full: 0.0012, light: 0.0045 }
const NEAREST_VIEW = 6
const FOGGY_SMOOTHNESS = 0.6

/** Angles are degrees. `pitch` tips the top towards +Z, `roll` towards -X; `turn` comes last. */
interface Stance {
  turn?: number
  pitch?: number
  roll?: number
  scale?: number | Point
}

interface Setting {
  layer: Layer
  transform: Matrix4
  draw: () => number
  tag: number
  finish: Finish
  isFaceted: boolean
  isSkipped: boolean
  smoothness: number
}

function stretch(size: number | Point): Point {
  return typeof size === 'number' ? [size, size, size] : size
}

/**
 * A place to build at, with its own axes and its own random numbers. Round shapes get as many
 * sides as their size and distance deserve, so one description serves every level of detail.
 */
export class Site {
  private constructor(
    private readonly scenery: Scenery,
    private readonly setting: Setting
  ) {}

  static atCentre(scenery: Scenery, layer: Layer, seed: number): Site {
    return new Site(scenery, {
      layer,
      transform: new Matrix4(),
      draw: seededRandom(seed),
      tag: ALWAYS_SHOWN,
      finish: MATTE,
      isFaceted: false,
      isSkipped: false,
      smoothness: layer === 'far' && scenery.detail === 'full' ? FOGGY_SMOOTHNESS : 1,
    })
  }

  /** What is built here gives its own light. */
  get glowing(): Site {
    return this.with({ finish: GLOW })
  }

  /** What is built here has flat faces and sharp edges. */
  get faceted(): Site {
    return this.with({ isFaceted: true })
  }

  /** What is built here gets more sides, as a face needs. */
  get smooth(): Site {
    return this.with({ smoothness: this.detail(2, 4) })
  }

  /** What is built here is left out of the light version. */
  get fine(): Site {
    return this.with({ isSkipped: this.detail(false, true) })
  }

  /** Of a row of things, the light version keeps one in `step`. */
  thinned(index: number, step = 2): Site {
    return index % step ? this.fine : this
  }

  detail<Value>(full: Value, light: Value): Value {
    return this.scenery.detail === 'full' ? full : light
  }

  random(from = 0, to = 1): number {
    return lerp(from, to, this.setting.draw())
  }

  oneOf<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.random(0, items.length))]
  }

  at(point: Point, { turn = 0, pitch = 0, roll = 0, scale = 1 }: Stance = {}): Site {
    const angles = new Euler(pitch * DEGREE, turn * DEGREE, roll * DEGREE, 'YXZ')
    const local = new Matrix4().compose(
      vector(point),
      new Quaternion().setFromEuler(angles),
      vector(stretch(scale))
    )
    // A sequence of its own keeps the layout the same however much detail a neighbour draws.
    const draw = seededRandom(Math.floor(this.random(0, 2 ** 31)))
    return this.with({ transform: local.premultiply(this.setting.transform), draw })
  }

  posed(stance: Stance): Site {
    return this.at([0, 0, 0], stance)
  }

  /** A site whose +Z faces this one. */
  around(bearing: number, radius: number, height = 0, scale = 1): Site {
    return this.at(polar(bearing, radius, height), { turn: -bearing, scale })
  }

  /** A site on the rim, which the stage hides while the camera is behind it. */
  cutaway(bearing: number, radius: number, scale = 1): Site {
    return this.around(bearing, radius, 0, scale).with({ tag: cutawayTag(bearing) })
  }

  add(colour: Paint, shape: BufferGeometry): void {
    const { layer, transform, tag, finish, isFaceted, isSkipped } = this.setting
    if (isSkipped) return
    const surface = isFaceted && shape.index ? shape.toNonIndexed() : shape
    if (isFaceted) surface.computeVertexNormals()
    const part = paint(surface, colour, finish).applyMatrix4(transform)
    const tags = new Float32Array(part.attributes.position.count).fill(tag)
    this.scenery.parts[layer].push(part.setAttribute('tag', new Float32BufferAttribute(tags, 1)))
  }

  addBothSides(colour: Paint, shape: BufferGeometry): void {
    this.add(colour, weld(flip(shape.clone())))
    this.add(colour, shape)
  }

  /** Spins [radius, height] pairs, listed from the bottom up. */
  lathe(colour: Paint, ...profile: FlatPoint[]): void {
    this.add(colour, lathe(profile, this.sides(Math.max(...profile.map(([radius]) => radius)), 4)))
  }

  tube(colour: Paint, radii: readonly number[], ...points: Point[]): void {
    const rings = Math.max(radii.length - 1, this.rings(points))
    this.add(colour, sweep(points, radii, rings, this.sides(Math.max(...radii) * 0.7)))
  }

  ball(colour: Paint, centre: Point, radius: number | Point): void {
    const radii = stretch(radius)
    this.add(
      colour,
      orb(1, this.sides(Math.max(...radii), 4))
        .scale(...radii)
        .translate(...centre)
    )
  }

  /** A level ring. */
  hoop(colour: Paint, radius: number, thickness: number, height = 0): void {
    this.add(
      colour,
      this.torus(radius, thickness)
        .rotateX(Math.PI / 2)
        .translate(0, height, 0)
    )
  }

  /** An upright ring, facing +Z. */
  frame(colour: Paint, centre: Point, radius: number, thickness: number): void {
    this.add(colour, this.torus(radius, thickness).translate(...centre))
  }

  /** An upright disc, facing +Z. */
  disc(colour: Paint, centre: Point, radius: number): void {
    this.add(colour, new CircleGeometry(radius, this.sides(radius * 1.5, 6)).translate(...centre))
  }

  box(colour: Paint, centre: Point, size: Point): void {
    this.add(colour, new BoxGeometry(...size).translate(...centre))
  }

  /** A box with soft edges. */
  block(colour: Paint, centre: Point, size: Point): void {
    if (this.scenery.detail === 'light') return this.box(colour, centre, size)
    this.add(
      colour,
      new RoundedBoxGeometry(...size, 1, Math.min(...size) * 0.18).translate(...centre)
    )
  }

  /** Lights what is within `reach`, and casts no shadow. The lamp itself is not drawn. */
  lamp(colour: string, point: Point, power: number, reach: number): void {
    const position = vector(point).applyMatrix4(this.setting.transform)
    this.scenery.lamps.push({ position, light: new Color(colour).multiplyScalar(power), reach })
  }

  halo(colour: string, centre: Point, radius: number, strength = 0.55): void {
    this.haze(colour, orb(radius, this.detail(12, 9)).translate(...centre), strength)
  }

  /** A see-through glow of any shape, which fades towards its outline. */
  haze(colour: string, shape: BufferGeometry, strength: Finish): void {
    this.with({ layer: 'glow', finish: strength, isFaceted: false }).add(colour, shape)
  }

  /** How many sides a circle of this radius needs here. */
  sides(radius: number, fewest = 3): number {
    return clamp(Math.round(Math.PI * Math.sqrt(radius / (2 * this.tolerance))), fewest, 72)
  }

  private get tolerance(): number {
    const { transform, smoothness } = this.setting
    const distance = Math.max(NEAREST_VIEW, new Vector3().setFromMatrixPosition(transform).length())
    return (TOLERANCE[this.scenery.detail] * distance) / transform.getMaxScaleOnAxis() / smoothness
  }

  private rings(points: readonly Point[]): number {
    const curve = spline(points)
    const bends = times(12, (step) =>
      curve.getTangent(step / 12).angleTo(curve.getTangent((step + 1) / 12))
    )
    const bend = bends.reduce((sum, angle) => sum + angle)
    return Math.max(1, Math.ceil(Math.sqrt((curve.getLength() * bend) / (8 * this.tolerance))))
  }

  private torus(radius: number, thickness: number): BufferGeometry {
    return new TorusGeometry(
      radius,
      thickness,
      this.sides(thickness * 0.7),
      this.sides(radius * 1.2, 6)
    )
  }

  private with(changes: Partial<Setting>): Site {
    return new Site(this.scenery, { ...this.setting, ...changes })
  }
}
