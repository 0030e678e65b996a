import sharp from 'sharp'
import { Color } from 'three'
import { MODELS } from '@config/catalog/models'
import type { Model } from '@config/types/content'
import type { Frame } from '@config/types/frame'
import { smoothstep, TAU, turnBetween } from '@modules/math/scalar'
import { gripOf } from '@modules/posing/grip'
import { screenColor } from '@stage/materials/screenColor'
import { type Photograph, type PictureJob, savePicture } from '../studio/darkroom'
import { camera, figure, still } from '../studio/posed'
import { fitInto, glowingSquare } from './drawing'

const SIZE = 288
/** Props stay inside the circle that a face button crops to. Ships are flat, so they can be wider. */
const PROP_SIZES = { weapon: 216, ship: 264 }

const BRIGHT_BACKGROUNDS = [
  ['#c4fff0', '#22c4b8'],
  ['#ffd6ec', '#f060a8'],
  ['#fff0b8', '#ffb02e'],
  ['#e6dcff', '#8c6cf0'],
  ['#d0f0ff', '#3f9cf5'],
]
/** A blade is made of light, which shows only against the dark. */
const DARK_BACKGROUND = ['#7a5ce8', '#2a1a85']

const hueOf = (color: Color): number => color.getHSL({ h: 0, s: 0, l: 0 }).h * TAU

/** The background whose hue the subject has least of, so that nobody sinks into their portrait. */
async function contrastingBackground(subject: Buffer, choices: string[][]): Promise<string[]> {
  const pixels = await sharp(subject).resize(48).raw().toBuffer()
  const likenesses = choices.map(([, deep]) => {
    let likeness = 0
    for (let index = 0; index < pixels.length; index += 4) {
      const [red, green, blue, alpha] = pixels.subarray(index, index + 4)
      const colourfulness = Math.max(red, green, blue) - Math.min(red, green, blue)
      const apart = turnBetween(
        hueOf(new Color(red / 255, green / 255, blue / 255)),
        hueOf(screenColor(deep))
      )
      likeness += alpha * colourfulness * smoothstep(1.1, 0, Math.abs(apart))
    }
    return likeness
  })
  return choices[likenesses.indexOf(Math.min(...likenesses))]
}

/** A weapon or a ship from its best side, on nothing. */
export async function photographProp(photograph: Photograph, model: Model): Promise<Buffer> {
  const shoot = (frame: Frame): Promise<Buffer> =>
    photograph({ frame, width: 800, height: 800, cutOut: true })
  if (model.kind !== 'weapon')
    return shoot(
      still([figure(model.id, { y: 3, rotY: 0.7, scale: 1 })], camera([0, 4.4, 9], [0, 3, 0], 30))
    )

  const isGun = model.style === 'gun'
  const upright = await shoot(
    still([figure(model.id, { rotY: isGun ? 1.25 : 0 })], camera([0, 1.5, 6], [0, 1.1, 0], 21))
  )
  return sharp(upright)
    .rotate(isGun ? -15 : 42, { background: 'transparent' })
    .toBuffer()
}

async function subjectOf(photograph: Photograph, model: Model): Promise<Buffer> {
  if (model.kind !== 'character')
    return fitInto(
      await photographProp(photograph, model),
      PROP_SIZES[model.kind],
      PROP_SIZES.weapon
    )
  const sitter = figure(model.id, {
    scale: 1,
    rotY: 0.2,
    mouth: model.role === 'villain' ? 0 : 0.7,
  })
  return photograph({
    frame: still([sitter], camera([0, 1.5, 6], [0, 1.37, 0], 13.4)),
    width: SIZE,
    height: SIZE,
    cutOut: true,
  })
}

export const drawPortraits: PictureJob = async (photograph) => {
  const used: string[][] = []
  for (const model of MODELS.all) {
    const unlikeNeighbours = BRIGHT_BACKGROUNDS.filter((colors) => !used.slice(-3).includes(colors))
    const subject = await subjectOf(photograph, model)
    const background =
      gripOf(model.id) === 'blade'
        ? DARK_BACKGROUND
        : await contrastingBackground(subject, unlikeNeighbours)
    used.push(background)
    const picture = sharp(glowingSquare(SIZE, background)).composite([{ input: subject }])
    await savePicture(`assets/${model.picturePath}`, picture)
  }
}
