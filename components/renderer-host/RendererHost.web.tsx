import { type ReactElement, useImperativeHandle, useLayoutEffect, useRef } from 'react'
import type { RendererHostProps } from './types'

const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const

export function RendererHost({ ref, html, label, onMessage }: RendererHostProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null)
  useImperativeHandle(
    ref,
    () => ({ send: (text) => frame.current?.contentWindow?.postMessage(text, '/') }),
    []
  )

  useLayoutEffect(() => {
    function handleMessage({ source, data }: MessageEvent): void {
      if (source === frame.current?.contentWindow) onMessage(data)
    }
    window.addEventListener('message', handleMessage)
    return () => window.removeEventListener('message', handleMessage)
  }, [onMessage])

  return <iframe ref={frame} title={label} srcDoc={html} tabIndex={-1} style={FILL} />
}
