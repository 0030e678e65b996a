import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import {
  type Accessor,
  Document,
  type GLTF,
  Logger,
  type Node,
  type Primitive,
  type Scene,
  type Skin,
  type TypedArray,
  WebIO,
} from '@gltf-transform/core'
import { KHRMaterialsUnlit, KHRMeshQuantization } from '@gltf-transform/extensions'
import { quantize } from '@gltf-transform/functions'
import { validateBytes } from 'gltf-validator'
import { type BufferGeometry, Matrix4 } from 'three'
import type { AssetPath } from '@config/types/content'
import { clamp } from '@modules/math/scalar'
import { indicesOf, triangleCount } from './geometry'
import { type Point, vector } from './points'

const ASSETS = path.join(__dirname, '../../../assets')
const MAX_UINT16 = 65535

export interface Joint {
  name: string
  /** Listed before its children. */
  parent: string | null
  /** In model space. */
  pivot: Point
}

export interface GlbContents {
  /** Painted geometry by name: one draw call each. The stage picks shaders by these names. */
  meshes: Record<string, BufferGeometry>
  /** The meshes whose light is baked into their colours. They are stored without normals. */
  unlit?: readonly string[]
  joints?: readonly Joint[]
  /** Facts for the stage, which three hands over as the scene's `userData`. */
  extras?: Record<string, unknown>
}

export interface GlbReport {
  file: AssetPath
  triangles: number
  calls: number
  kibibytes: number
}

function addAccessor(document: Document, type: GLTF.AccessorType, values: TypedArray): Accessor {
  const [buffer] = document.getRoot().listBuffers()
  return document.createAccessor().setType(type).setArray(values).setBuffer(buffer)
}

function addSkin(document: Document, scene: Scene, joints: readonly Joint[]): Skin {
  const skin = document.createSkin()
  const nodes = new Map<string | null, Node>()
  for (const { name, parent, pivot } of joints) {
    const parentNode = nodes.get(parent)
    const offset = vector(pivot).sub(vector(parentNode?.getWorldTranslation() ?? [0, 0, 0]))
    const node = document.createNode(name).setTranslation(offset.toArray())
    const holder = parentNode ?? scene
    holder.addChild(node)
    nodes.set(name, node)
    skin.addJoint(node)
  }
  const inverseBinds = joints.flatMap(
    ({ pivot }) => new Matrix4().makeTranslation(vector(pivot).negate()).elements
  )
  return skin.setInverseBindMatrices(addAccessor(document, 'MAT4', new Float32Array(inverseBinds)))
}

function addPrimitive(document: Document, geometry: BufferGeometry, isLit: boolean): Primitive {
  const { position, normal, color, skinIndex, skinWeight } = geometry.attributes
  const indices = indicesOf(geometry)
  const packedIndices = position.count < MAX_UINT16 ? Uint16Array.from(indices) : indices
  const primitive = document
    .createPrimitive()
    .setExtras(geometry.userData)
    .setIndices(addAccessor(document, 'SCALAR', packedIndices))
  const store = (name: string, type: GLTF.AccessorType, values: TypedArray): Accessor => {
    const accessor = addAccessor(document, type, values)
    primitive.setAttribute(name, accessor)
    return accessor
  }
  const colours = Uint16Array.from(color.array, (value) =>
    Math.round(clamp(value, 0, 1) * MAX_UINT16)
  )
  store('POSITION', 'VEC3', Float32Array.from(position.array))
  store('COLOR_0', 'VEC4', colours).setNormalized(true)
  if (isLit) store('NORMAL', 'VEC3', Float32Array.from(normal.array))
  if (skinIndex) {
    store('JOINTS_0', 'VEC4', Uint8Array.from(skinIndex.array))
    store('WEIGHTS_0', 'VEC4', Uint8Array.from(skinWeight.array)).setNormalized(true)
  }
  return primitive
}

async function encodeGlb({
  meshes,
  unlit = [],
  joints,
  extras = {},
}: GlbContents): Promise<Uint8Array> {
  const document = new Document().setLogger(new Logger(Logger.Verbosity.ERROR))
  document.createBuffer()
  const scene = document.createScene().setExtras(extras)
  const skin = joints ? addSkin(document, scene, joints) : null
  for (const [name, geometry] of Object.entries(meshes)) {
    const isLit = !unlit.includes(name)
    const material = document.createMaterial(name).setMetallicFactor(0)
    if (name === 'glow') material.setAlphaMode('BLEND')
    if (!isLit) {
      const extension = document.createExtension(KHRMaterialsUnlit)
      material.setExtension(KHRMaterialsUnlit.EXTENSION_NAME, extension.createUnlit())
    }
    const primitive = addPrimitive(document, geometry, isLit).setMaterial(material)
    const node = document
      .createNode(name)
      .setMesh(document.createMesh(name).addPrimitive(primitive))
    scene.addChild(geometry.attributes.skinIndex ? node.setSkin(skin) : node)
  }

  // Skinned positions stay as floats, so that every character keeps the same bind pose.
  const pattern = skin ? /^NORMAL/ : /^(POSITION|NORMAL)/
  await document.transform(
    quantize({ pattern, quantizePosition: 16, quantizeNormal: 8, cleanup: false })
  )
  for (const accessor of document.getRoot().listAccessors()) {
    const isReplaced = accessor.listParents().length === 1
    if (isReplaced) accessor.dispose()
  }
  document.createExtension(KHRMeshQuantization).setRequired(true)
  return new WebIO()
    .registerExtensions([KHRMaterialsUnlit, KHRMeshQuantization])
    .writeBinary(document)
}

/** Writes a file below assets/. It throws, and writes nothing, if the glTF validator finds an error. */
export async function writeGlb(file: AssetPath, contents: GlbContents): Promise<GlbReport> {
  const bytes = await encodeGlb(contents)
  const { issues } = await validateBytes(bytes)
  const error = issues.messages.find(({ severity }) => severity === 0)
  if (error) throw new Error(`${file} is not valid glTF: ${error.message} (${error.pointer})`)

  const target = path.resolve(ASSETS, file)
  await mkdir(path.dirname(target), { recursive: true })
  await writeFile(target, bytes)
  const meshes = Object.values(contents.meshes)
  return {
    file,
    triangles: meshes.reduce((sum, mesh) => sum + triangleCount(mesh), 0),
    calls: meshes.length,
    kibibytes: Math.round(bytes.length / 1024),
  }
}
