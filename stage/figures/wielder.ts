import { Matrix4, Vector3 } from 'three'
import type { WorldLook } from '@config/catalog/worldLooks'
import type { Model, Weapon } from '@config/types/content'
import type { FigureFrame } from '@config/types/frame'
import { smoothstep } from '@modules/math/scalar'
import type { Grip } from '@modules/posing/grip'
import type { Brushes } from '../effects/brushes'
import { lightFloor } from '../effects/floorMarks'
import { RIBBON_RUNGS } from '../effects/ribbons'
import { screenColor } from '../materials/screenColor'
import { Body, HIPS } from './body'
import { type LoadedModel, type PlaceModel, Puppet } from './puppet'

/** A trail shows where the blade was over this long. */
const TRAIL_MS = 110
/** The part of a swing that leaves a trail: from the end of the wind-up to the follow-through's. */
const SWEEP = { fromMs: 150, toMs: 560 }

const weaponToWorld = new Matrix4()
const hilt = new Vector3()
const crest = new Vector3()
const beyond = new Vector3()

/** A figure that can swing and fire a weapon: a character, or the weapon by itself. */
export abstract class Wielder extends Puppet {
  protected readonly body = new Body()
  protected readonly grip: Grip
  private readonly weapon: (LoadedModel<Weapon> & { place: PlaceModel }) | null

  constructor(model: Model, weapon: LoadedModel<Weapon> | null, look: WorldLook) {
    super(model, look)
    this.weapon = weapon && { ...weapon, place: this.addModel(weapon.asset) }
    this.grip = weapon?.model.style ?? 'bare'
    if (weapon?.model.style === 'blade') this.light.lampColor.set(weapon.model.glow)
  }

  /** Fills `pose`, with the figure's gestures as they were `earlierMs` ago. */
  protected abstract strikePose(figure: FigureFrame, timeMs: number, earlierMs: number): void

  /** Puts the weapon in the posed hand. Call it last: a trail leaves the body in an earlier pose. */
  protected wield(figure: FigureFrame, timeMs: number, brushes: Brushes): void {
    const { weapon } = this
    if (!weapon) return
    weapon.place(weaponToWorld.multiplyMatrices(this.toWorld, this.body.weapon))
    if (this.grip !== 'blade') return

    const lamp = this.light.lampPosition
      .copy(weapon.asset.tip)
      .multiplyScalar(0.55)
      .applyMatrix4(weaponToWorld)
    lightFloor(
      brushes,
      lamp,
      1.2 * figure.scale,
      screenColor(weapon.model.glow),
      0.3 * figure.presence
    )
    let sweep = 0
    for (let index = 0; index < figure.gestures.length; index++) {
      const { kind, ageMs } = figure.gestures[index]
      if (kind !== 'swing') continue
      sweep = Math.max(
        sweep,
        smoothstep(SWEEP.fromMs, SWEEP.fromMs + 70, ageMs) *
          smoothstep(SWEEP.toMs, SWEEP.toMs - 90, ageMs)
      )
    }
    if (sweep > 0) this.trail(weapon, figure, timeMs, brushes, sweep)
  }

  private trail(
    { model, asset }: LoadedModel<Weapon>,
    figure: FigureFrame,
    timeMs: number,
    { ribbons }: Brushes,
    strength: number
  ): void {
    for (let rung = 0; rung < RIBBON_RUNGS; rung++) {
      const age = rung / (RIBBON_RUNGS - 1)
      if (rung > 0) {
        this.strikePose(figure, timeMs, age * TRAIL_MS)
        this.body.poseWeaponArm(this.pose, this.grip)
        this.carry(figure, HIPS)
        weaponToWorld.multiplyMatrices(this.toWorld, this.body.weapon)
      }
      hilt
        .copy(asset.tip)
        .multiplyScalar(0.3 + 0.58 * age)
        .applyMatrix4(weaponToWorld)
      crest.copy(asset.tip).multiplyScalar(0.95).applyMatrix4(weaponToWorld)
      beyond.copy(asset.tip).multiplyScalar(1.04).applyMatrix4(weaponToWorld)
      ribbons.addRung(hilt, crest, beyond, screenColor(model.glow), strength * (1 - age ** 3))
    }
  }
}
