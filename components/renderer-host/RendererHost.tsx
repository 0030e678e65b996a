import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { WebView } from 'react-native-webview'
import { COLORS } from '@constants/theme'
import type { RendererHostProps } from './types'

/** WebCodecs needs a secure context. Nothing is ever fetched from this address. */
const BASE_URL = 'https://localhost'

/** Shows the renderer page. Keep it on screen: a hidden WebView may never load. */
export function RendererHost({
  ref,
  html,
  label,
  onMessage,
  onDeath,
}: RendererHostProps): ReactElement {
  const webView = useRef<WebView>(null)
  const source = useMemo(() => ({ html, baseUrl: BASE_URL }), [html])
  useImperativeHandle(ref, () => ({ send: (text) => webView.current?.postMessage(text) }), [])

  return (
    <WebView
      ref={webView}
      aria-label={label}
      source={source}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onDeath}
      onContentProcessDidTerminate={onDeath}
      onRenderProcessGone={onDeath}
      scrollEnabled={false}
      style={styles.page}
    />
  )
}

const styles = StyleSheet.create({ page: { backgroundColor: COLORS.ink } })
