import { useEffect, useImperativeHandle, useRef } from 'react'
import { Platform, View } from 'react-native'

/** The pages in the WebViews that are mounted now. A test plays their part. */
export const webPages = []

export function WebView({ ref, ...props }) {
  const latest = useRef(props)
  const received = useRef([])
  useImperativeHandle(ref, () => ({
    postMessage(text) {
      if (typeof text !== 'string') throw new TypeError('The bridge carries only strings')
      received.current.push(text)
    },
  }))

  useEffect(() => void (latest.current = props))
  useEffect(() => {
    const page = {
      source: latest.current.source,
      received: received.current,
      post: (data) => latest.current.onMessage({ nativeEvent: { data } }),
      die: () =>
        Platform.OS === 'ios'
          ? latest.current.onContentProcessDidTerminate?.({ nativeEvent: {} })
          : latest.current.onRenderProcessGone?.({ nativeEvent: { didCrash: true } }),
    }
    webPages.push(page)
    return () => void webPages.splice(webPages.indexOf(page), 1)
  }, [])

  return <View aria-label={props['aria-label']} />
}
