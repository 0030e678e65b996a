import { Group } from 'three'
import { MODELS } from '@config/catalog/models'
import type { WorldLook } from '@config/catalog/worldLooks'
import type { Weapon } from '@config/types/content'
import type { FigureFrame, Frame } from '@config/types/frame'
import type { StageAsset } from '../assets/parseAsset'
import type { Brushes } from '../effects/brushes'
import { CharacterPuppet } from './characterPuppet'
import type { LoadedModel, Puppet } from './puppet'
import { ShipPuppet } from './shipPuppet'
import { WeaponPuppet } from './weaponPuppet'

/** By model id. */
export type ModelAssets = ReadonlyMap<string | null, StageAsset>

/** A puppet, and what it was built from. */
interface Role {
  puppet: Puppet
  asset: StageAsset
  weaponAsset: StageAsset | undefined
  look: WorldLook
}

function heldWeapon(
  { weaponModelId }: FigureFrame,
  asset: StageAsset | undefined
): LoadedModel<Weapon> | null {
  const model = weaponModelId === null ? null : MODELS.get(weaponModelId)
  return asset && model?.kind === 'weapon' ? { model, asset } : null
}

function buildPuppet(
  figure: FigureFrame,
  { asset, weaponAsset, look }: Omit<Role, 'puppet'>
): Puppet {
  const model = MODELS.get(figure.modelId)
  if (model.kind === 'ship') return new ShipPuppet({ model, asset }, look)
  if (model.kind === 'weapon') return new WeaponPuppet({ model, asset }, look)
  return new CharacterPuppet({ model, asset }, heldWeapon(figure, weaponAsset), look)
}

/** Keeps a puppet for each figure of a frame. One whose model hasn't loaded yet is left out. */
export class Troupe {
  readonly group = new Group()
  /** By the figure's place in the frame: puppets have no memory, so any that fits will do. */
  private readonly roles: (Role | undefined)[] = []

  perform({ figures, timeMs }: Frame, assets: ModelAssets, brushes: Brushes): void {
    this.keepFirst(figures.length)
    for (let index = 0; index < figures.length; index++) {
      const figure = figures[index]
      const puppet = this.puppetFor(figure, index, assets, brushes.look)
      if (!puppet) continue
      puppet.group.visible = figure.presence > 0
      if (figure.presence > 0) puppet.perform(figure, timeMs, brushes)
    }
  }

  dispose(): void {
    this.keepFirst(0)
  }

  private keepFirst(count: number): void {
    while (this.roles.length > count) this.roles.pop()?.puppet.dispose()
  }

  private puppetFor(
    figure: FigureFrame,
    index: number,
    assets: ModelAssets,
    look: WorldLook
  ): Puppet | undefined {
    const asset = assets.get(figure.modelId)
    const weaponAsset = assets.get(figure.weaponModelId)
    const role = this.roles[index]
    if (role && role.asset === asset && role.weaponAsset === weaponAsset && role.look === look)
      return role.puppet

    role?.puppet.dispose()
    this.roles[index] = undefined
    if (!asset) return undefined
    const puppet = buildPuppet(figure, { asset, weaponAsset, look })
    this.roles[index] = { puppet, asset, weaponAsset, look }
    this.group.add(puppet.group)
    return puppet
  }
}
