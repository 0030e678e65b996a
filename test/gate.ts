import { screen } from '@testing-library/react-native'
import { press } from './renderApp'

/** Types the gate's answer, or one that is `wrongBy` off. Returns the question. */
export async function answerGate(wrongBy = 0) {
  const question = (await screen.findByText(/\d+ × \d/)).props.children
  const [left, right] = question.match(/\d+/g)
  for (const digit of String(left * right + wrongBy)) await press(digit)
  await press('OK')
  return question
}
