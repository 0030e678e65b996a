import Volume2 from 'lucide-react-native/icons/volume-2'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Bubble } from '@components/ui/Bubble'
import type { Frame } from '@config/types/frame'
import { COLORS, RADIUS, SPACE } from '@constants/theme'
import { clamp } from '@modules/math/scalar'
import type { StageQueries, ViewPoint, ViewSize } from '@stage/types'
import type { Speech } from '../EditorContext'
import { figureOutline } from './figureOutline'
import { Pinned } from './Pinned'
import { useStage } from './StageContext'

const TAIL = 14

interface SpeechBubbleProps {
  speech: Speech
}

export function SpeechBubble({ speech }: SpeechBubbleProps): ReactElement {
  const { stage } = useStage().layout
  const [{ width, height }, setSize] = useState<ViewSize>({ width: 0, height: 0 })
  const right = stage.left + stage.width

  function tailOf(view: StageQueries, marks: Frame): ViewPoint | null {
    const outline = figureOutline(view, marks, speech.placementId)
    if (!outline || width === 0) return null
    const margin = RADIUS.panel + TAIL / 2
    return {
      x: clamp(outline.x, stage.left + margin, right - margin),
      y: Math.max(stage.top + height, outline.top - SPACE.l),
    }
  }

  return (
    <View style={styles.layer}>
      <Pinned
        locate={(view, marks) => {
          const tail = tailOf(view, marks)
          return (
            tail && { x: clamp(tail.x - width / 2, stage.left, right - width), y: tail.y - height }
          )
        }}
      >
        <Bubble
          message={speech.text}
          icon={Volume2}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          style={{ maxWidth: stage.width }}
        />
      </Pinned>
      <Pinned locate={tailOf}>
        <View style={styles.tail} />
      </Pinned>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tail: {
    width: TAIL,
    height: TAIL,
    top: -TAIL / 2,
    left: -TAIL / 2,
    borderRadius: 2,
    backgroundColor: COLORS.white,
    transform: [{ rotate: '45deg' }],
  },
})
