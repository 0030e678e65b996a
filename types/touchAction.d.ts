import 'react-native'

declare module 'react-native' {
  interface ViewStyle {
    /** For the browser. Phones ignore it. */
    touchAction?: 'none'
  }
}
