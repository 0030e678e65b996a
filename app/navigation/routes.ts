import type { StackScreenProps } from '@react-navigation/stack'
import type { ShootMode } from '@modules/directing/shoot'

export type Routes = {
  Home: undefined
  WorldPicker: undefined
  Editor: { sceneId: string }
  TitleEditor: { sceneId: string }
  Perform: { sceneId: string; mode: ShootMode; hasNewMoves?: boolean }
  Review: { movieId: string }
  Packs: undefined
  PackDetail: { packId: string }
  Settings: undefined
  Privacy: undefined
  Licences: undefined
}

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's type
    interface RootParamList extends Routes {}
  }
}
