import 'react-native'

declare module 'react-native' {
  /** For the browser. Phones ignore them. */
  interface ViewStyle {
    touchAction?: 'none'
    visibility?: 'hidden'
  }
}
