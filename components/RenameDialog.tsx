import Check from 'lucide-react-native/icons/check'
import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TEXT_LIMITS } from '@config/limits'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { selectScene } from '@state/selectors'
import { renameScene } from '@state/workflows/scenes'
import { Button } from './ui/Button'
import { Field } from './ui/Field'
import { IconTile } from './ui/IconTile'
import { Dialog } from './ui/Sheet'

interface RenameDialogProps {
  sceneId: string
  onClose(): void
}

/** Every way out keeps what was typed, as everywhere else in the app. */
export function RenameDialog({ sceneId, onClose }: RenameDialogProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const title = useAppSelector((state) => selectScene(state, sceneId)?.title ?? '')
  const { isLandscape } = useLayout()
  const typed = useRef(title)

  function handleDone(): void {
    dispatch(renameScene(sceneId, typed.current))
    onClose()
  }

  return (
    <Dialog
      title={t('rename.title')}
      leading={<IconTile icon={Pencil} tone="brass" size={44} round />}
      onClose={handleDone}
    >
      <View style={[styles.form, isLandscape && styles.line]}>
        <View style={isLandscape && styles.field}>
          <TitleField
            title={title}
            onType={(text) => (typed.current = text)}
            onSubmit={handleDone}
          />
        </View>
        <Button
          label={t('common.save')}
          icon={Check}
          tone="crimson"
          size={isLandscape ? 'regular' : 'medium'}
          onPress={handleDone}
        />
      </View>
    </Dialog>
  )
}

interface TitleFieldProps {
  title: string
  onType(text: string): void
  onSubmit(): void
}

/** Holds its own text: a dialog's children are updated a render late, which would move the caret. */
function TitleField({ title, onType, onSubmit }: TitleFieldProps): ReactElement {
  const { t } = useTranslation()
  const [text, setText] = useState(title)
  return (
    <Field
      autoFocus
      selectTextOnFocus
      label={t('rename.field')}
      value={text}
      limit={TEXT_LIMITS.title}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
      onChangeText={(typed) => {
        setText(typed)
        onType(typed)
      }}
    />
  )
}

const styles = StyleSheet.create({
  form: { gap: SPACE.m },
  // In landscape a keyboard leaves room for one line.
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
})
