import type { Page } from '@playwright/test'
import type { Scene } from '@config/types/scene'
import { button, expect } from './app'
import { storeScenes } from './storagePage'

export const figure = (page: Page, name: string) => button(page, `${name} on the stage`)

export async function openStoredScene(page: Page, origin: string, scene: Scene) {
  await storeScenes(page, origin, [{ scene, movies: [] }])
  await page.goto('/')
  await page.getByRole('button', { name: scene.title }).first().click()
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click()
}

/** Taps cards of the open Cast or Props tab. */
export async function placeModels(page: Page, ...names: string[]) {
  const counter = page.getByRole('img', { name: 'on the stage' })
  for (const name of names) {
    const placed = parseInt(await counter.innerText(), 10)
    await button(page, name).click()
    await expect(counter).toHaveText(`${placed + 1}/12`)
  }
}
