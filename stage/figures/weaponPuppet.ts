import { Vector3 } from 'three'
import type { WorldLook } from '@config/catalog/worldLooks'
import type { Weapon } from '@config/types/content'
import type { FigureFrame } from '@config/types/frame'
import { poseLooseWeapon } from '@modules/posing/looseWeapon'
import { fireJet, shineBeam } from '../effects/auras'
import type { Brushes } from '../effects/brushes'
import { castShadow } from '../effects/floorMarks'
import { HIPS } from './body'
import type { LoadedModel } from './puppet'
import { Wielder } from './wielder'

const DOWN = new Vector3(0, -1, 0)
/** At its true size, a gun by itself would be lost on the stage. */
const GUN_GROWTH = new Vector3().setScalar(1.5)
const SHADOW_RADIUS = 0.32

const pommel = new Vector3()

/** A weapon that nobody holds. */
export class WeaponPuppet extends Wielder {
  private readonly style: Weapon['style']

  constructor(weapon: LoadedModel<Weapon>, look: WorldLook) {
    super(weapon.model, weapon, look)
    this.style = weapon.model.style
  }

  perform(figure: FigureFrame, timeMs: number, brushes: Brushes): void {
    this.strikePose(figure, timeMs, 0)
    this.body.poseWeaponArm(this.pose, this.grip)
    if (this.style === 'gun') this.body.weapon.scale(GUN_GROWTH)
    this.carry(figure, HIPS)

    pommel.copy(this.body.right.fist).addScaledVector(DOWN, 0.2).applyMatrix4(this.toWorld)
    castShadow(brushes, pommel, SHADOW_RADIUS * figure.scale * figure.presence)
    if (figure.flight > 0) fireJet(brushes, figure, pommel, DOWN, this.glow, timeMs)
    if (figure.presence < 1) shineBeam(brushes, figure, this.glow)
    this.wield(figure, timeMs, brushes)
  }

  protected strikePose(figure: FigureFrame, timeMs: number, earlierMs: number): void {
    poseLooseWeapon(this.pose, figure, this.style, timeMs, earlierMs)
  }
}
