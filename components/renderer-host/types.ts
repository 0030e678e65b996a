import type { Ref } from 'react'

export interface RendererPage {
  send(text: string): void
}

export interface RendererHostProps {
  ref: Ref<RendererPage>
  html: string
  /** The accessible name. */
  label: string
  onMessage(text: unknown): void
  /** The page didn't load, or the system ended its process. */
  onDeath(): void
}
