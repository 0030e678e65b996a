import { Canvas, type RootState } from '@react-three/fiber'
import { type CSSProperties, type ReactElement, useState } from 'react'
import { CANVAS_SETTINGS, type StageCanvasProps } from './stageRenderer'

/** The layout size, which a screen's opening animation doesn't change. */
const MEASURING = { offsetSize: true, scroll: false }
const FILL: CSSProperties = { position: 'absolute', pointerEvents: 'none' }

/** A browser may never restore a lost context, so a new canvas takes the old one's place. */
export function StageCanvas({ pixelRatio, children }: StageCanvasProps): ReactElement {
  const [generation, setGeneration] = useState(0)

  const handleCreated = ({ gl }: RootState): void => {
    gl.domElement.addEventListener('webglcontextlost', () => setGeneration(generation + 1), {
      once: true,
    })
  }

  return (
    <Canvas
      key={generation}
      {...CANVAS_SETTINGS}
      dpr={pixelRatio}
      resize={MEASURING}
      style={FILL}
      onCreated={handleCreated}
    >
      {children}
    </Canvas>
  )
}
