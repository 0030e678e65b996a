function isWithinReach(control: Element | null): boolean {
  return control !== document.body && !control?.closest('[aria-hidden=true]')
}

/** When a dialog or a screen closes, what it covered gets back the focus that it had. */
export function watchUncovering(): () => void {
  let latestFirst: HTMLElement[] = []

  function remember({ target }: FocusEvent): void {
    if (!(target instanceof HTMLElement)) return
    latestFirst = [target, ...latestFirst.filter((other) => other !== target && other.isConnected)]
  }

  const observer = new MutationObserver((changes) => {
    if (isWithinReach(document.activeElement)) return
    for (const { target } of changes) {
      latestFirst
        .find((control) => target.contains(control) && isWithinReach(control))
        ?.focus({ preventScroll: true })
    }
  })
  observer.observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] })
  document.addEventListener('focusin', remember)
  return () => {
    observer.disconnect()
    document.removeEventListener('focusin', remember)
  }
}
