import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import sharp, { type Sharp } from 'sharp'
import { launchChromium } from '@tools/chromium'
import type { StudioShot } from './shot'
import { openStudio, PROJECT_ROOT } from './studio'

/** Gives a shot with smooth edges, as a PNG. */
export type Photograph = (shot: StudioShot) => Promise<Buffer>
export type PictureJob = (photograph: Photograph) => Promise<void>

const OVERSAMPLING = 2

/** A glow adds more light than it hides, which a PNG can only hold by hiding more. */
function keepGlow(pixels: Uint8Array): void {
  for (let red = 0; red < pixels.length; red += 4) {
    pixels[red + 3] = Math.max(pixels[red], pixels[red + 1], pixels[red + 2], pixels[red + 3])
  }
}

/** Writes below the project's root, in the format that the file's name gives. */
export async function savePicture(file: string, picture: Sharp): Promise<void> {
  const target = path.join(PROJECT_ROOT, file)
  await mkdir(path.dirname(target), { recursive: true })
  const encoded = file.endsWith('.jpg')
    ? picture.jpeg({ quality: 84, mozjpeg: true, chromaSubsampling: '4:4:4' })
    : picture.png({ compressionLevel: 9 })
  await encoded.toFile(target)
  console.info(file)
}

/** Lays pictures of one size out in rows. */
export function grid(pictures: Buffer[], across: number, background = '#0a0e2a'): Sharp {
  return sharp(pictures, { join: { across, shim: 4, background } }).flatten({ background })
}

export async function photographAll(
  photograph: Photograph,
  shots: readonly StudioShot[]
): Promise<Buffer[]> {
  const pictures: Buffer[] = []
  for (const shot of shots) pictures.push(await photograph(shot))
  return pictures
}

/** Runs the jobs that the command line names, or all of them. */
export async function runPictureJobs(jobs: Record<string, PictureJob>): Promise<void> {
  const chosen = process.argv.slice(2)
  const unknown = chosen.find((name) => !(name in jobs))
  if (unknown) throw new Error(`Nothing is named ${unknown}. Try: ${Object.keys(jobs).join(', ')}.`)

  const browser = await launchChromium()
  try {
    const page = await browser.newPage()
    page.on('console', (message) => message.type() === 'error' && console.error(message.text()))
    const shoot = await openStudio(page)
    const photograph: Photograph = async (shot) => {
      const size = { width: shot.width * OVERSAMPLING, height: shot.height * OVERSAMPLING }
      const pixels = await shoot({ ...shot, pixelRatio: OVERSAMPLING })
      if (shot.cutOut) keepGlow(pixels)
      return sharp(pixels, { raw: { ...size, channels: 4, premultiplied: true } })
        .flip()
        .resize(shot.width, shot.height)
        .png({ compressionLevel: 1 })
        .toBuffer()
    }
    for (const name of chosen.length > 0 ? chosen : Object.keys(jobs)) await jobs[name](photograph)
  } finally {
    await browser.close()
  }
}
