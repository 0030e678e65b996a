import type { WebGLRenderer } from 'three'
import { MOVIE_SIZE } from '@config/movieFormat'
import { COLORS } from '@constants/theme'
import { clamp, lerp } from '@modules/math/scalar'
import type { Layers } from '@modules/rendering/plan'
import { CAPTION_PLATE, type CaptionLayout, layOutCaption } from '@modules/titles/caption'
import { textWidth } from '@modules/titles/lettering'
import { layOutRoll, ROLL_WIDTH, type RollLine } from '@modules/titles/roll'
import { SKY } from '@modules/titles/sky'
import type { Titles } from '@modules/titles/timing'
import { type Card, createCardLayer, paintCard } from './cards'
import { cssFont } from './fonts'

/** Room round a line for italics, accents and emoji that lean out of it. */
const OVERHANG = 32

/** Each call lays something over what has been drawn so far. */
export interface Overlays {
  titles(titles: NonNullable<Layers['titles']>): void
  caption(text: string): void
  darken(darkness: number): void
  /** Frees the cards that this frame had no use for. */
  endFrame(): void
}

function paintSky(pen: CanvasRenderingContext2D): void {
  for (const { path, top, bottom, opacity } of SKY) {
    const gradient = pen.createLinearGradient(0, top.y, 0, bottom.y)
    gradient.addColorStop(0, top.color)
    gradient.addColorStop(1, bottom.color)
    pen.fillStyle = gradient
    pen.globalAlpha = opacity
    pen.fill(new Path2D(path))
  }
}

function paintDark(pen: CanvasRenderingContext2D): void {
  pen.fillStyle = COLORS.ink
  pen.fillRect(0, 0, MOVIE_SIZE.width, MOVIE_SIZE.height)
}

function write(pen: CanvasRenderingContext2D, { text, lettering }: RollLine, top: number): void {
  pen.font = cssFont(lettering)
  pen.fillStyle = lettering.color
  pen.textAlign = 'center'
  const { fontBoundingBoxAscent: ascent, fontBoundingBoxDescent: descent } = pen.measureText(' ')
  pen.fillText(
    text,
    pen.canvas.width / 2,
    top + (lettering.lineHeight + ascent - descent) / 2,
    ROLL_WIDTH
  )
}

/** An even width puts a centred card's pixels on the picture's own. */
const evened = (width: number): number => Math.ceil(width / 2) * 2

function lineCard(line: RollLine, willShrink: boolean): Card {
  const width = evened(textWidth(line.text, line.lettering) + 2 * line.lettering.size)
  const height = line.lettering.lineHeight + 2 * OVERHANG
  return paintCard({ width, height }, (pen) => write(pen, line, OVERHANG), willShrink)
}

function captionCard({ lines, plate }: CaptionLayout): Card {
  return paintCard({ width: evened(plate.width), height: plate.height }, (pen) => {
    pen.fillStyle = CAPTION_PLATE.color
    pen.roundRect(0, 0, pen.canvas.width, plate.height, CAPTION_PLATE.radius)
    pen.fill()
    for (const line of lines) write(pen, line, line.top - plate.top)
  })
}

export function createOverlays(renderer: WebGLRenderer, titles: Titles): Overlays {
  const lay = createCardLayer(renderer)
  const rolls = { crawl: layOutRoll(titles, 'crawl'), credits: layOutRoll(titles, 'credits') }
  let lastCards = new Map<unknown, Card>()
  let cards = new Map<unknown, Card>()

  function cardOf(subject: unknown, paint: () => Card): Card {
    const card = lastCards.get(subject) ?? paint()
    cards.set(subject, card)
    return card
  }

  function cover(paint: typeof paintSky, opacity: number): void {
    lay(
      cardOf(paint, () => paintCard(MOVIE_SIZE, paint)),
      { top: MOVIE_SIZE.height, opacity }
    )
  }

  return {
    titles({ part, ms, opacity }) {
      const { lines, durationMs, travel, fade, tilt } = rolls[part]
      const head = lerp(travel.from, travel.to, ms / durationMs)
      cover(paintSky, opacity)
      for (const line of lines) {
        const along = head - line.top
        if (along <= -OVERHANG || along >= fade.to) continue
        const nearness = clamp((fade.to - along) / (fade.to - fade.from), 0, 1)
        const card = cardOf(line, () => lineCard(line, tilt !== null))
        lay(card, { top: along + OVERHANG, opacity: opacity * nearness, tilt })
      }
    },
    caption(text) {
      const layout = layOutCaption(text)
      if (!layout) return
      const card = cardOf(text, () => captionCard(layout))
      lay(card, { top: MOVIE_SIZE.height - layout.plate.top, opacity: 1 })
    },
    darken: (darkness) => cover(paintDark, darkness),
    endFrame() {
      for (const [subject, card] of lastCards) if (!cards.has(subject)) card.dispose()
      lastCards = cards
      cards = new Map()
    },
  }
}
