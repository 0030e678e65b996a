import 'react-native'

type KeyHandler = (event: { nativeEvent: { key: string } }) => void

// Props that react-native-web passes to the browser, and phones ignore.
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean
    onKeyDown?: KeyHandler
    onKeyUp?: KeyHandler
  }
}
