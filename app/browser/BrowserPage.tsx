/** A phone has no page round the app. */
export function BrowserPage(): null {
  return null
}
