import { hasWords, withShown } from '@modules/scene/titles'
import type { TitlePart } from '@modules/titles/roll'
import { type TitleValues, useTitleForm } from './TitleForm'

type Rewrite<Part extends TitlePart> = (words: TitleValues[Part]) => TitleValues[Part]

/** Changes a part's words. Its first words switch it on, since they were written to be seen. */
export function useWriting<Part extends TitlePart>(part: Part): (rewrite: Rewrite<Part>) => void {
  const { setValues } = useTitleForm()
  return (rewrite) =>
    void setValues((before) => {
      const after = { ...before, [part]: rewrite(before[part]) }
      return hasWords(after, part) && !hasWords(before, part) ? withShown(after, part, true) : after
    })
}
