import { FormikProvider, useFormik, useFormikContext } from 'formik'
import { type ReactElement, type ReactNode, useEffect, useId, useState } from 'react'
import type { Credit, Scene } from '@config/types/scene'
import { useAppDispatch } from '@hooks/useStore'
import { withTitles } from '@modules/scene/titles'
import type { Titles } from '@modules/titles/timing'
import { editScene } from '@state/workflows/editing'

/** The key follows a row as it is dragged. It is not stored. */
export interface CreditEntry extends Credit {
  key: string
}

export interface TitleValues extends Titles {
  credits: CreditEntry[]
}

export const useTitleForm = useFormikContext<TitleValues>

interface TitleFormProps {
  scene: Scene
  onDone(): void
  children: ReactNode
}

/** Saves as the child types, so no way out loses a word. One visit is one step of Undo. */
export function TitleForm({ scene, onDone, children }: TitleFormProps): ReactElement {
  const dispatch = useAppDispatch()
  const mergeKey = useId()
  const form = useFormik<TitleValues>({
    initialValues: {
      crawl: scene.crawl,
      credits: scene.credits.map((credit, index) => ({ ...credit, key: String(index) })),
      creditsEnabled: scene.creditsEnabled,
    },
    // The fields stop at their limits, so the form is never invalid.
    validateOnChange: false,
    onSubmit: onDone,
  })
  const { values } = form
  const [untouched] = useState(values)

  useEffect(() => {
    if (values === untouched) return
    dispatch(editScene(scene.id, (current) => withTitles(current, values), { mergeKey }))
  }, [dispatch, scene.id, values, untouched, mergeKey])

  return <FormikProvider value={form}>{children}</FormikProvider>
}
