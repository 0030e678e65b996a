import type { Page } from '@playwright/test'
import { STRINGS } from '@config/locales'
import type { Locale } from '@config/types/locale'

/** Looks at what is on show. `isTyping` says that a phone would have its keyboard open. */
type Stop = (name: string, options?: { isTyping: boolean }) => Promise<void>

export interface Guide {
  page: Page
  origin: string
  text: (typeof STRINGS)[Locale]
  stop: Stop
  /** Taps each button in turn, by the start of its name. */
  tap(...labels: string[]): Promise<void>
  /** Taps a button, stops at what it opens, and leaves by another if one is named. */
  visit(name: string, label: string, leave?: string): Promise<void>
}

export function createGuide(page: Page, origin: string, locale: Locale, stop: Stop): Guide {
  async function tap(...labels: string[]) {
    for (const label of labels) {
      const name = new RegExp(`^${label.replace(/\{\{\w+\}\}/g, '.*').replace(/\s/g, ' ')}`)
      await page.getByRole('button', { name }).first().click()
    }
  }
  return {
    page,
    origin,
    text: STRINGS[locale],
    stop,
    tap,
    async visit(name, label, leave) {
      await tap(label)
      await stop(name)
      if (leave) await tap(leave)
    },
  }
}
