const ARROWS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
}

function tabStopsIn(parent: Element): HTMLElement[] {
  return [...parent.querySelectorAll<HTMLElement>('*')].filter(({ tabIndex }) => tabIndex >= 0)
}

function keepInDialog(event: KeyboardEvent, target: HTMLElement): void {
  const dialog = document.querySelector<HTMLElement>('[role=dialog]:not([inert] *)')
  if (!dialog) return
  const stops = tabStopsIn(dialog)
  if (event.shiftKey) stops.reverse()
  if (event.key === 'Tab' && !stops.slice(0, -1).includes(target)) {
    event.preventDefault()
    stops[0].focus()
  } else if (!dialog.contains(target)) {
    // The control that held the focus is gone, and Escape must still reach the dialog.
    dialog.querySelector<HTMLElement>('[tabindex]')?.focus()
  }
}

function stepInGroup(target: HTMLElement, step: number): void {
  const group = target.closest('[role=radiogroup], [role=tablist]')
  if (!group) return
  const choices = tabStopsIn(group).filter(({ role }) => role === target.role)
  // A choice waits for Enter or Space, since it may open another screen or cut a recording.
  choices.at((choices.indexOf(target) + step) % choices.length)?.focus()
}

/** Gives dialogs, choices and sliders the keys that their roles promise. */
export function handleRoleKeys(event: KeyboardEvent): void {
  const { key, target } = event
  if (!(target instanceof HTMLElement) || event.altKey || event.ctrlKey || event.metaKey) return
  keepInDialog(event, target)

  if (key === ' ' && target.matches('[role=radio], [role=tab], [role=switch]')) {
    event.preventDefault()
    // A live control's gesture would take the key for a second press.
    event.stopPropagation()
    if (!event.repeat) target.click()
  }
  const step = ARROWS[key]
  if (step && target.matches('[role=radio], [role=tab], [role=slider]')) {
    event.preventDefault()
    if (target.role !== 'slider') stepInGroup(target, step)
  }
}
