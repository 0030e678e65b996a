import {
  type BufferGeometry,
  Color,
  Group,
  Matrix4,
  type Mesh,
  type ShaderMaterial,
  Vector3,
  Vector4,
} from 'three'
import type { WorldLook } from '@config/catalog/worldLooks'
import type { Model } from '@config/types/content'
import type { FigureFrame } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import { smoothstep } from '@modules/math/scalar'
import { createPose } from '@modules/posing/pose'
import type { StageAsset } from '../assets/parseAsset'
import type { Brushes } from '../effects/brushes'
import { createMesh } from '../layers'
import { createGlowMaterial } from '../materials/glow'
import { screenColor } from '../materials/screenColor'
import { createToyMaterial, type OwnLight } from '../materials/toy'
import { makeTurn, pin } from './joints'

/** A catalog entry with its loaded meshes. */
export interface LoadedModel<Kind extends Model = Model> {
  model: Kind
  asset: StageAsset
}

/** Puts a model's meshes somewhere in the world. */
export type PlaceModel = (toWorld: Matrix4) => void

const tumble = new Matrix4()
const shifted = new Vector3()
const size = new Vector3()

/** The meshes of one figure. It keeps nothing from one frame to the next. */
export abstract class Puppet {
  readonly group = new Group()
  protected readonly pose = createPose()
  /** From the figure's own space to the world, as `carry` last left it. */
  protected readonly toWorld = new Matrix4()
  protected readonly light: OwnLight
  protected readonly glow: Readonly<Color>
  private readonly look: WorldLook
  private readonly meshes: Mesh<BufferGeometry, ShaderMaterial>[] = []

  constructor(model: Model, look: WorldLook) {
    this.look = look
    this.glow = screenColor(model.glow)
    const wash = new Vector4(this.glow.r, this.glow.g, this.glow.b, 0)
    this.light = { lampPosition: new Vector3(), lampColor: new Color(0), wash }
  }

  /** Poses the meshes, and paints the shadow and effects that belong to the figure. */
  abstract perform(figure: FigureFrame, timeMs: number, brushes: Brushes): void

  /** The geometry belongs to the asset shelf. */
  dispose(): void {
    this.group.removeFromParent()
    for (const { material } of this.meshes) material.dispose()
  }

  protected addModel({ parts }: StageAsset, boneRows?: Float32Array): PlaceModel {
    const meshes = parts.map(({ name, geometry }) =>
      name === 'glow'
        ? createMesh(geometry, createGlowMaterial(0.4, 1.4), 'glows')
        : createMesh(geometry, createToyMaterial(this.look, this.light, boneRows), 'cast')
    )
    this.meshes.push(...meshes)
    this.group.add(...meshes)
    return (toWorld) => {
      for (let index = 0; index < parts.length; index++) {
        meshes[index].matrixWorld.multiplyMatrices(toWorld, parts[index].unpack)
      }
    }
  }

  /** Works out `toWorld` from the pose. A figure that is beaming thins to a thread of its own light. */
  protected carry(figure: FigureFrame, centre: Vec3): void {
    const { pose } = this
    const solid = smoothstep(0, 0.7, figure.presence)
    const width = figure.scale * (1 - pose.stretch / 2) * (0.02 + 0.98 * solid)
    const height = figure.scale * (1 + pose.stretch) * (1.5 - 0.5 * solid)
    this.light.wash.w = smoothstep(1, 0.45, figure.presence)
    makeTurn(tumble, pose.tumble.x, pose.tumble.y, pose.tumble.z)
    this.toWorld
      .makeRotationY(figure.rotY)
      .scale(size.set(width, height, width))
      .setPosition(figure.x, figure.y, figure.z)
      .multiply(pin(tumble, centre, shifted.addVectors(centre, pose.shift)))
  }
}
