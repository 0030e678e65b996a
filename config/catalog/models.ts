import { ACTIONS } from '@config/types/content'
import type {
  Character,
  CharacterRole,
  Model,
  ModelKind,
  Ship,
  Weapon,
} from '@config/types/content'
import { defineCatalog } from './defineCatalog'

const LINES_PER_CHARACTER = 6

function model<Kind extends ModelKind>(
  kind: Kind,
  id: string,
  packId: string,
  glow: string
): Omit<Ship, 'kind'> & { kind: Kind } {
  return {
    id,
    packId,
    kind,
    glow,
    nameKey: `models.${id}`,
    assetPath: `${kind}s/${id}.glb`,
    lightAssetPath: `${kind}s/light/${id}.glb`,
    picturePath: `pictures/models/${id}.jpg`,
    actions: ACTIONS,
    filmLineIds: [],
  }
}

function character(
  id: string,
  packId: string,
  role: CharacterRole,
  stature: number,
  glow: string
): Character {
  const filmLineIds = Array.from({ length: LINES_PER_CHARACTER }, (_, line) => `${id}-${line + 1}`)
  return { ...model('character', id, packId, glow), role, stature, filmLineIds }
}

function weapon(id: string, packId: string, style: Weapon['style'], glow: string): Weapon {
  return { ...model('weapon', id, packId, glow), style }
}

function ship(id: string, packId: string, glow: string): Ship {
  return model('ship', id, packId, glow)
}

export const MODELS = defineCatalog<Model>('model', [
  // A brave girl who always has a plan.
  character('tavi', 'first-flight', 'hero', 1, '#19f5c8'),
  // A grand, vain queen who collects stars.
  character('morva', 'first-flight', 'villain', 1.14, '#ff3d9a'),
  // Morva's eager trooper, who takes every order literally.
  character('zip', 'first-flight', 'trooper', 0.96, '#7dfcff'),
  // A show-off boy pilot of the rebels, with bad landings.
  character('oli', 'first-flight', 'pilot', 1.02, '#ffd23f'),
  // A small, round, ever-hungry alien.
  character('bloop', 'first-flight', 'alien', 0.82, '#b6ff4d'),
  // A fussy clockwork robot who hates being late.
  character('tock', 'first-flight', 'robot', 0.92, '#ffb347'),
  // A quiet, sharp-eyed ranger of the glacier. She tracks Cinder.
  character('nima', 'fire-and-frost', 'hero', 1.04, '#8fe9ff'),
  // The hot-tempered baron of the forge. He hates the cold.
  character('cinder', 'fire-and-frost', 'villain', 1.2, '#ff7a1f'),
  // A deadpan ice trooper. Nothing impresses her.
  character('flurry', 'fire-and-frost', 'trooper', 0.98, '#9dffe0'),
  // A grandmother, and the fastest pilot in the sky.
  character('juno', 'fire-and-frost', 'pilot', 0.95, '#ff8fb8'),
  // A huge, gentle, woolly alien who loves hugs.
  character('grumbo', 'fire-and-frost', 'alien', 1.28, '#7fb2ff'),
  // A cheerful workshop robot who mends things that aren't broken.
  character('rivet', 'fire-and-frost', 'robot', 1.08, '#ffe14d'),
  // An earnest boy knight of the dawn.
  character('kito', 'eclipse', 'hero', 1, '#ffcf4a'),
  // A theatrical magician who hid the sun, and is secretly afraid of the dark.
  character('umbra', 'eclipse', 'villain', 1.16, '#5dffb0'),
  // A curious, giggly girl from the sky reef.
  character('fern', 'eclipse', 'alien', 0.88, '#ff8fd8'),
  // Umbra's slow, sleepy guard, in a shell.
  character('moss', 'eclipse', 'trooper', 1.1, '#d6ff6b'),

  weapon('leaf-blade', 'first-flight', 'blade', '#19f5c8'),
  weapon('moon-blade', 'first-flight', 'blade', '#ff3d9a'),
  weapon('zapper', 'first-flight', 'gun', '#7dfcff'),
  weapon('bubble-popper', 'first-flight', 'gun', '#b6ff4d'),
  weapon('flame-blade', 'fire-and-frost', 'blade', '#ff8a1f'),
  weapon('frost-axe', 'fire-and-frost', 'blade', '#5fb8ff'),
  weapon('dawn-glaive', 'eclipse', 'blade', '#ffcf4a'),
  weapon('coral-cannon', 'eclipse', 'gun', '#ff8fd8'),

  ship('swift', 'first-flight', '#7dfcff'),
  ship('beetle', 'first-flight', '#ff3d9a'),
  ship('moth', 'fire-and-frost', '#ff8a1f'),
  ship('whale', 'fire-and-frost', '#8fe9ff'),
  ship('manta', 'eclipse', '#5dffb0'),
  ship('dragonfly', 'eclipse', '#ffcf4a'),
])
