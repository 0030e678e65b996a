const STEPS = 8
/** A finger that lifts at speed flings, and Chromium spends the next tap on stopping that. */
const REST_MS = 120

const between = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
})

export async function dragByMouse(page, from, to) {
  await page.mouse.move(from.x, from.y)
  await page.mouse.down()
  await page.mouse.move(to.x, to.y, { steps: STEPS })
  await page.mouse.up()
}

/** Each path is one finger's [from, to]; they all move at once. */
export async function dragByFingers(page, ...paths) {
  const devtools = await page.context().newCDPSession(page)
  const touch = (type, share) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints:
        type === 'touchEnd'
          ? []
          : paths.map(([from, to], id) => ({ id, ...between(from, to, share) })),
    })
  await touch('touchStart', 0)
  for (let step = 1; step <= STEPS; step++) await touch('touchMove', step / STEPS)
  await page.waitForTimeout(REST_MS)
  await touch('touchEnd', 1)
  await devtools.detach()
}
