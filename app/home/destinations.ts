/** The three ways on from Home, with scenes or without. */
export interface Destinations {
  onNewScene(): void
  onPacks(): void
  onSettings(): void
}
