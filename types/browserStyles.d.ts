import 'react-native'

declare module 'react-native' {
  /** For the browser. Phones ignore them. */
  interface ViewStyle {
    readingOrder?: string
    touchAction?: 'none'
    visibility?: 'hidden'
  }
}
