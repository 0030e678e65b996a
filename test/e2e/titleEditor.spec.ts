import { button, centreOf, expect, openNewScene, test } from './support/app'
import { dragByFingers, dragByMouse } from './support/pointers'

const field = (page, name) => page.getByRole('textbox', { name, exact: true })
const openTitles = (page) => page.getByLabel('Titles', { exact: true }).click()

// The list's library also tries to stop scrolling, which the handle's touch action has ruled out.
test.use({ hasTouch: true, expectedProblem: /Ignored attempt to cancel a touchmove/ })

test.beforeEach(async ({ page }) => {
  await openNewScene(page)
  await openTitles(page)
})

test('acceptance 8: the crawl’s story stops at 600 letters, and a reload loses none', async ({
  page,
}) => {
  const typed = 'abcdefghij'.repeat(65)
  await field(page, 'Story').fill(typed.slice(0, 590))
  await page.keyboard.type(typed.slice(590))
  await expect(field(page, 'Story')).toHaveValue(typed.slice(0, 600))
  await expect(page.getByText('600/600')).toBeVisible()

  await field(page, 'Heading').pressSequentially('Last words')
  await page.reload()
  await button(page, 'My Scene 1').click()
  await openTitles(page)
  await expect(field(page, 'Heading')).toHaveValue('Last words')
  await expect(field(page, 'Story')).toHaveValue(typed.slice(0, 600))
})

test('credits are put in order by mouse, finger and keyboard', async ({ page }) => {
  await page.getByRole('radio', { name: 'End credits' }).click()
  for (const [index, role] of ['A', 'B', 'C'].entries()) {
    await page.getByRole('button', { name: 'Add a row' }).click()
    await field(page, `Role ${index + 1}`).fill(role)
  }
  const handle = (role) => page.getByRole('slider', { name: `Drag: ${role}` })
  const order = async () =>
    (await Promise.all([1, 2, 3].map((row) => field(page, `Role ${row}`).inputValue()))).join('')
  async function toBottom(role) {
    await handle(role).hover()
    const from = await centreOf(handle(role))
    return [from, { x: from.x, y: from.y + 220 }]
  }

  await dragByMouse(page, ...(await toBottom('A')))
  await expect.poll(order).toBe('BCA')
  await dragByFingers(page, await toBottom('B'))
  await expect.poll(order).toBe('CAB')
  await handle('C').focus()
  await page.keyboard.press('ArrowDown')
  await expect.poll(order).toBe('ACB')
  await page.keyboard.press('ArrowDown')
  await expect.poll(order).toBe('ABC')

  await field(page, 'Role 1').press('Home')
  await page.keyboard.type('Plan ')
  await expect(field(page, 'Role 1')).toHaveValue('Plan A')
})
