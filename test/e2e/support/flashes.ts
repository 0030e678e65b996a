/** WCAG 2.3.1 allows flashing over a quarter of any ten degrees of the visual field. */
export const LARGEST_SAFE_SHARE = 0.25

/** A flash is a pair of opposing changes, and three a second are allowed. */
const MOST_CHANGES_A_SECOND = 6

interface Film {
  /** RGBA. */
  frames: Uint8Array[]
  width: number
  height: number
  framesPerSecond: number
}

type Rgb = [number, number, number]

function linear(value: number) {
  const share = value / 255
  return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4
}

const luminance = ([red, green, blue]: Rgb) => 0.2126 * red + 0.7152 * green + 0.0722 * blue
const redness = ([red, green, blue]: Rgb) => Math.max(0, red - green - blue) * 320
const isSaturatedRed = ([red, green, blue]: Rgb) => red / (red + green + blue) >= 0.8

const GENERAL_FLASH = {
  level: luminance,
  counts: (from: Rgb, to: Rgb) =>
    Math.abs(luminance(to) - luminance(from)) >= 0.1 &&
    Math.min(luminance(from), luminance(to)) < 0.8,
}
const RED_FLASH = {
  level: redness,
  counts: (from: Rgb, to: Rgb) =>
    Math.abs(redness(to) - redness(from)) > 20 && (isSaturatedRed(from) || isSaturatedRed(to)),
}

/** The frames in which a pixel has risen or fallen enough, against its last change. */
function opposingChanges(colors: Rgb[], { level, counts }: typeof GENERAL_FLASH) {
  let [lowest, highest] = [colors[0], colors[0]]
  let lastWay = 0
  return colors.flatMap((color, frame) => {
    if (level(color) < level(lowest)) lowest = color
    if (level(color) > level(highest)) highest = color
    const way =
      lastWay <= 0 && counts(lowest, color) ? 1 : lastWay >= 0 && counts(highest, color) ? -1 : 0
    if (way === 0) return []
    ;[lastWay, lowest, highest] = [way, color, color]
    return frame
  })
}

function flashesTooOften(colors: Rgb[], framesPerSecond: number) {
  return [GENERAL_FLASH, RED_FLASH].some((kind) =>
    opposingChanges(colors, kind).some(
      (frame, index, changes) => changes[index + MOST_CHANGES_A_SECOND] - frame < framesPerSecond
    )
  )
}

/** The pixels of each ten-degree field, which WCAG takes to be a third of the screen each way. */
function* fieldsOf(width: number, height: number) {
  const [across, down] = [Math.round(width / 3), Math.round(height / 3)]
  for (let top = 0; top + down <= height; top += 2) {
    for (let left = 0; left + across <= width; left += 2) {
      yield Array.from(
        { length: across * down },
        (_, index) => (top + Math.floor(index / across)) * width + left + (index % across)
      )
    }
  }
}

/**
 * The largest share of a ten-degree field that flashes more than three times in some second. This
 * is WCAG's strictest reading: pixels count together even when they flash out of step.
 */
export function worstFlashingShare({ frames, width, height, framesPerSecond }: Film) {
  const isFlashing = Array.from({ length: width * height }, (_, pixel) =>
    flashesTooOften(
      frames.map((frame) => [0, 1, 2].map((channel) => linear(frame[pixel * 4 + channel])) as Rgb),
      framesPerSecond
    )
  )
  return Math.max(
    ...Array.from(
      fieldsOf(width, height),
      (field) => field.filter((pixel) => isFlashing[pixel]).length / field.length
    )
  )
}
