import { type ReactElement, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { CAPTION_PLATE, layOutCaption } from '@modules/titles/caption'
import { PictureLayer } from './PictureLayer'
import { TitleLine } from './TitleLine'

interface CaptionProps {
  text: string
}

/** The words being spoken, over a 16:9 parent. Blank text shows nothing. */
export function Caption({ text }: CaptionProps): ReactElement {
  const caption = useMemo(() => layOutCaption(text), [text])
  return (
    <PictureLayer>
      {(scale) =>
        caption && (
          <>
            <View
              style={[
                styles.plate,
                {
                  left: caption.plate.left * scale,
                  top: caption.plate.top * scale,
                  width: caption.plate.width * scale,
                  height: caption.plate.height * scale,
                  borderRadius: CAPTION_PLATE.radius * scale,
                },
              ]}
            />
            {caption.lines.map((line) => (
              <View key={line.top} style={[styles.line, { top: line.top * scale }]}>
                <TitleLine line={line} scale={scale} />
              </View>
            ))}
          </>
        )
      }
    </PictureLayer>
  )
}

const styles = StyleSheet.create({
  plate: { position: 'absolute', backgroundColor: CAPTION_PLATE.color },
  line: { position: 'absolute', left: 0, right: 0 },
})
