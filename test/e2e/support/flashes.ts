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

/** For each frame, 1 or -1 if the pixel has then risen or fallen enough, against its last change. */
function opposingChanges(colors: Rgb[], { level, counts }: typeof GENERAL_FLASH) {
  let [lowest, highest] = [colors[0], colors[0]]
  let lastWay = 0
  return colors.map((color) => {
    if (level(color) < level(lowest)) lowest = color
    if (level(color) > level(highest)) highest = color
    const way =
      lastWay <= 0 && counts(lowest, color) ? 1 : lastWay >= 0 && counts(highest, color) ? -1 : 0
    if (way !== 0) [lastWay, lowest, highest] = [way, color, color]
    return way
  })
}

/** Keeps only the changes that belong to a second with more than three flashes. */
function tooFrequent(ways: number[], framesPerSecond: number) {
  const changes = ways.flatMap((way, frame) => (way === 0 ? [] : frame))
  const kept = ways.map(() => 0)
  changes.forEach((frame, index) => {
    const run = changes.slice(index).filter((later) => later - frame < framesPerSecond)
    if (run.length > MOST_CHANGES_A_SECOND) for (const at of run) kept[at] = ways[at]
  })
  return kept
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

/** The largest share of some pixels that changes together in every one of seven opposing changes. */
function flashingShare(pixels: number[][], framesPerSecond: number) {
  const shares = [1, -1].map((way) =>
    pixels[0].map(
      (_, frame) =>
        pixels.filter((ways) => ways[frame] === way || (frame > 0 && ways[frame - 1] === way))
          .length / pixels.length
    )
  )
  let worst = 0
  for (let start = 0; start + framesPerSecond <= pixels[0].length; start++) {
    // By the way of its last change and by its length, the best run so far.
    let runs = [[1], [1]]
    for (let frame = start; frame < start + framesPerSecond; frame++) {
      runs = runs.map((own, way) => [
        1,
        ...runs[1 - way]
          .slice(0, MOST_CHANGES_A_SECOND + 1)
          .map((share, length) =>
            Math.max(own[length + 1] ?? 0, Math.min(share, shares[way][frame]))
          ),
      ])
    }
    worst = Math.max(worst, ...runs.map((run) => run[MOST_CHANGES_A_SECOND + 1]))
  }
  return worst
}

/**
 * The largest share of a ten-degree field that flashes concurrently more than three times in one
 * second. Pixels are concurrent if they change the same way in the same frame or the next.
 */
export function worstFlashingShare({ frames, width, height, framesPerSecond }: Film) {
  const pixels = Array.from({ length: width * height }, (_, pixel) =>
    frames.map((frame) => [0, 1, 2].map((channel) => linear(frame[pixel * 4 + channel])) as Rgb)
  )
  let worst = 0
  for (const kind of [GENERAL_FLASH, RED_FLASH]) {
    const changes = pixels.map((colors) =>
      tooFrequent(opposingChanges(colors, kind), framesPerSecond)
    )
    for (const field of fieldsOf(width, height)) {
      worst = Math.max(
        worst,
        flashingShare(
          field.map((pixel) => changes[pixel]),
          framesPerSecond
        )
      )
    }
  }
  return worst
}
