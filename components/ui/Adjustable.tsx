import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { clamp } from '@modules/math/scalar'

const STEPS: Partial<Record<string, number>> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
}

interface AdjustableProps extends ViewProps {
  label: string
  value: number
  max: number
  step: number
  onChange(value: number): void
}

/** Lets keyboards and screen readers step a value that fingers drag. */
export function Adjustable({
  label,
  value,
  max,
  step,
  onChange,
  ...props
}: AdjustableProps): ReactElement {
  function handleStep(name: string): void {
    const steps = STEPS[name]
    if (steps) onChange(clamp(value + steps * step, 0, max))
  }

  return (
    <View
      accessible
      // iOS doesn't know role="slider", and VoiceOver could then not step it.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => handleStep(nativeEvent.actionName)}
      onKeyDown={({ nativeEvent }) => handleStep(nativeEvent.key)}
      {...props}
    />
  )
}
