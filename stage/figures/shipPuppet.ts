import { Vector3 } from 'three'
import type { WorldLook } from '@config/catalog/worldLooks'
import type { FigureFrame } from '@config/types/frame'
import { clamp, smoothstep } from '@modules/math/scalar'
import { wave } from '@modules/posing/rhythm'
import { poseShip } from '@modules/posing/ship'
import { billowSmoke } from '../effects/auras'
import type { Brushes } from '../effects/brushes'
import { castShadow } from '../effects/floorMarks'
import { RIBBON_RUNGS } from '../effects/ribbons'
import { SHAPE } from '../materials/shapes'
import { type LoadedModel, type PlaceModel, Puppet } from './puppet'

const CENTRE = new Vector3()
const SHADOW_RADIUS = 1.4
const TRAIL_SECONDS = 0.5

const point = new Vector3()
const course = new Vector3()
const sideways = new Vector3()
const edge = new Vector3()
const otherEdge = new Vector3()

export class ShipPuppet extends Puppet {
  private readonly engines: readonly Vector3[]
  private readonly place: PlaceModel

  constructor({ model, asset }: LoadedModel, look: WorldLook) {
    super(model, look)
    this.engines = asset.engines
    this.place = this.addModel(asset)
  }

  perform(figure: FigureFrame, timeMs: number, brushes: Brushes): void {
    poseShip(this.pose, figure, timeMs)
    this.carry(figure, CENTRE)
    this.place(this.toWorld)
    castShadow(brushes, figure, SHADOW_RADIUS * figure.scale)
    if (figure.fallen > 0) billowSmoke(brushes, figure, timeMs)

    const power = figure.presence * smoothstep(1, 0.8, figure.fallen)
    const thrust = smoothstep(0.2, 2.5, figure.speed) * power
    for (let index = 0; index < this.engines.length; index++) {
      point.copy(this.engines[index]).applyMatrix4(this.toWorld)
      const flare = (0.42 + 0.04 * wave(timeMs, 700, index) + 0.2 * thrust) * figure.scale
      brushes.air.add(SHAPE.haze, point, flare, this.glow, 0.6 * power)
      if (thrust > 0) this.trail(figure, brushes, thrust)
    }
  }

  /** Runs back from `point` along the curve that the ship's speed, turn and climb imply. */
  private trail(figure: FigureFrame, { ribbons, lens }: Brushes, thrust: number): void {
    const turnRate = clamp(figure.turnRate, -3, 3)
    for (let rung = 0; rung < RIBBON_RUNGS; rung++) {
      const age = rung / (RIBBON_RUNGS - 1)
      const heading = figure.rotY - turnRate * age * TRAIL_SECONDS
      course.set(
        Math.sin(heading) * figure.speed,
        figure.climbRate,
        Math.cos(heading) * figure.speed
      )
      sideways
        .subVectors(lens.camera.position, point)
        .cross(course)
        .setLength(0.26 * figure.scale * (1 - age * 0.6))
      ribbons.addRung(
        edge.addVectors(point, sideways),
        point,
        otherEdge.subVectors(point, sideways),
        this.glow,
        thrust * (1 - age)
      )
      point.addScaledVector(course, -TRAIL_SECONDS / (RIBBON_RUNGS - 1))
    }
  }
}
