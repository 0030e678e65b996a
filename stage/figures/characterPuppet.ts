import { Vector3 } from 'three'
import type { WorldLook } from '@config/catalog/worldLooks'
import type { Character, CharacterRole, Weapon } from '@config/types/content'
import type { FigureFrame } from '@config/types/frame'
import { poseCharacter } from '@modules/posing/character'
import { circleDizzyStars, fireJet, kickUpDust, shineBeam } from '../effects/auras'
import type { Brushes } from '../effects/brushes'
import { castShadow } from '../effects/floorMarks'
import { HIPS } from './body'
import type { LoadedModel, PlaceModel } from './puppet'
import { Skin } from './skin'
import { Wielder } from './wielder'

const HEAD_CENTRE = new Vector3(0, 1.33, 0)
const SHADOW_RADIUS = 0.5

const point = new Vector3()
const down = new Vector3()

export class CharacterPuppet extends Wielder {
  private readonly role: CharacterRole
  private readonly skin: Skin
  private readonly place: PlaceModel

  constructor(
    { model, asset }: LoadedModel<Character>,
    weapon: LoadedModel<Weapon> | null,
    look: WorldLook
  ) {
    super(model, weapon, look)
    this.role = model.role
    this.skin = new Skin(this.body, asset.joints)
    this.place = this.addModel(asset, this.skin.boneRows)
  }

  perform(figure: FigureFrame, timeMs: number, brushes: Brushes): void {
    this.strikePose(figure, timeMs, 0)
    this.body.poseWhole(this.pose, this.grip)
    this.skin.follow(this.pose)
    this.carry(figure, HIPS)
    this.place(this.toWorld)

    const shadow = SHADOW_RADIUS * figure.scale * figure.presence
    point.copy(HIPS).applyMatrix4(this.body.hips).applyMatrix4(this.toWorld)
    point.y -= HIPS.y * figure.scale
    castShadow(brushes, point, shadow)
    kickUpDust(brushes, figure)
    if (figure.fallen > 0) {
      point.copy(HEAD_CENTRE).applyMatrix4(this.skin.bones.head).applyMatrix4(this.toWorld)
      castShadow(brushes, point, shadow * figure.fallen)
      circleDizzyStars(brushes, figure, point, timeMs)
    }
    if (figure.flight > 0) {
      down.set(0, -1, 0).transformDirection(this.toWorld)
      fireJet(brushes, figure, this.soleUnder(this.body.left.ankle), down, this.glow, timeMs)
      fireJet(brushes, figure, this.soleUnder(this.body.right.ankle), down, this.glow, timeMs + 240)
    }
    if (figure.presence < 1) shineBeam(brushes, figure, this.glow)
    this.wield(figure, timeMs, brushes)
  }

  protected strikePose(figure: FigureFrame, timeMs: number, earlierMs: number): void {
    poseCharacter(this.pose, figure, this.role, timeMs, earlierMs)
  }

  private soleUnder(ankle: Vector3): Vector3 {
    return point.set(ankle.x, ankle.y - 0.2, ankle.z - 0.03).applyMatrix4(this.toWorld)
  }
}
