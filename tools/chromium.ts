import { type Browser, chromium, type LaunchOptions } from '@playwright/test'
import which from 'which'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return found
}

export function chromiumOptions(args: string[] = []): LaunchOptions {
  return { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader', ...args] }
}

export function launchChromium(args?: string[]): Promise<Browser> {
  return chromium.launch(chromiumOptions(args))
}
