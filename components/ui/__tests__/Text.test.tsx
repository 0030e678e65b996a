import { render, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { Text } from '../Text'

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions)

test.each(['status', 'alert'] as const)(
  'a screen reader says each new %s once, and no other text',
  async (role) => {
    const page = (message) => (
      <>
        <Text role="heading">Share</Text>
        <Text role={role}>{message}</Text>
      </>
    )
    announce.mockClear()
    await render(page('No internet'))
    await screen.rerender(page('No internet'))
    await screen.rerender(page('Try again'))
    expect(announce.mock.calls.map(([message]) => message)).toEqual(['No internet', 'Try again'])
  }
)
