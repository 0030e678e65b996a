import type { ReactElement, ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { Picture } from '@components/ui/Picture'
import { WORLDS } from '@config/catalog/worlds'
import { useFileUri } from '@hooks/useFileUri'
import type { FilePath } from '@services/files'

interface StoredPictureProps {
  path: FilePath | null
  /** This world's picture is shown if there is no file. */
  worldId: string
  style: StyleProp<ViewStyle>
  children?: ReactNode
}

export function StoredPicture({ path, worldId, ...props }: StoredPictureProps): ReactElement {
  const { uri, isMissing } = useFileUri(path)
  return (
    <Picture uri={uri} path={isMissing ? WORLDS.get(worldId).picturePath : undefined} {...props} />
  )
}
