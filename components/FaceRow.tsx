import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { MODELS } from '@config/catalog/models'
import type { Placement } from '@config/types/scene'
import { SideScroll } from './SideScroll'
import { FaceChoice } from './ui/Face'

interface FaceRowProps {
  label: string
  figures: Placement[]
  chosenId: string | null
  onChoose(id: string): void
  size: number
  silent?: boolean
  style?: StyleProp<ViewStyle>
  /** A further choice, before the faces. */
  children?: ReactNode
}

/** Faces to choose one from. The chosen one scrolls to the middle, wherever it was chosen. */
export function FaceRow({
  label,
  figures,
  chosenId,
  onChoose,
  size,
  silent,
  style,
  children,
}: FaceRowProps): ReactElement {
  const { t } = useTranslation()
  const scroll = useRef<ScrollView>(null)
  const [width, setWidth] = useState(0)
  const [centres, setCentres] = useState<Record<string, number>>({})
  const centre = (chosenId && centres[chosenId]) || 0

  useEffect(() => {
    if (width > 0) scroll.current?.scrollTo({ x: Math.max(0, centre - width / 2) })
  }, [centre, width])

  return (
    <SideScroll ref={scroll} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View role="radiogroup" aria-label={label} style={[styles.faces, style]}>
        {children}
        {figures.map(({ id, modelId }) => (
          <FaceChoice
            key={id}
            label={t(MODELS.get(modelId).nameKey)}
            modelId={modelId}
            size={size}
            selected={id === chosenId}
            silent={silent}
            onPress={() => onChoose(id)}
            onLayout={({ nativeEvent: { layout } }) =>
              setCentres((others) => ({ ...others, [id]: layout.x + layout.width / 2 }))
            }
          />
        ))}
      </View>
    </SideScroll>
  )
}

const styles = StyleSheet.create({ faces: { flexDirection: 'row' } })
