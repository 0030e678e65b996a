import { Canvas, type RootState, useFrame } from '@react-three/fiber'
import { type CSSProperties, type ReactElement, useState } from 'react'
import { MULTISAMPLES } from './quality'
import { canvasSettings, type StageCanvasProps } from './stageRenderer'

/** The layout size, which a screen's opening animation doesn't change. */
const MEASURING = { offsetSize: true, scroll: false }
const FILL: CSSProperties = { position: 'absolute', pointerEvents: 'none' }

function FrameListener({ onFrame }: { onFrame(): void }): null {
  useFrame(onFrame)
  return null
}

/**
 * A browser may never restore a lost context, and can't change a context's multisampling, so a new
 * canvas takes the old one's place. The old picture stays until the new one is drawn.
 */
export function StageCanvas({ detail, pixelRatio, children }: StageCanvasProps): ReactElement[] {
  const [generation, setGeneration] = useState(0)
  const [first, setFirst] = useState({ detail, pixelRatio })
  const isChanging = first.detail !== detail

  const handleCreated = ({ gl: { domElement } }: RootState): void => {
    // Fiber also loses the context of a canvas that has been taken away.
    const replace = (): void => setGeneration((last) => last + Number(domElement.isConnected))
    domElement.addEventListener('webglcontextlost', replace, { once: true })
  }

  return [...(isChanging ? [first] : []), { detail, pixelRatio }].map((each) => (
    <Canvas
      key={`${each.detail} ${generation}`}
      {...canvasSettings(MULTISAMPLES[each.detail])}
      dpr={each.pixelRatio}
      resize={MEASURING}
      style={FILL}
      onCreated={handleCreated}
    >
      {each.detail === detail && children}
      {each.detail !== first.detail && <FrameListener onFrame={() => setFirst(each)} />}
    </Canvas>
  ))
}
