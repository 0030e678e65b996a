import { type ComponentType, lazy } from 'react'
import { HomeScreen } from '../home/HomeScreen'
import { PackDetailScreen } from '../packs/PackDetailScreen'
import { PacksScreen } from '../packs/PacksScreen'
import { ReviewScreen } from '../review/ReviewScreen'
import { PrivacyScreen } from '../settings/PrivacyScreen'
import { SettingsScreen } from '../settings/SettingsScreen'
import { TitleEditorScreen } from '../title-editor/TitleEditorScreen'
import { WorldPickerScreen } from '../world-picker/WorldPickerScreen'
import type { Routes, ScreenProps } from './routes'

/** Screens that draw in 3D load when they are first opened, so that Home starts without them. */
export const SCREENS: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> } = {
  Home: HomeScreen,
  WorldPicker: WorldPickerScreen,
  Editor: lazy(async () => ({ default: (await import('./stageScreens')).EditorScreen })),
  TitleEditor: TitleEditorScreen,
  Review: ReviewScreen,
  Packs: PacksScreen,
  PackDetail: PackDetailScreen,
  Settings: SettingsScreen,
  Privacy: PrivacyScreen,
  Licences: lazy(async () => ({
    default: (await import('../settings/LicencesScreen')).LicencesScreen,
  })),
  Perform: lazy(async () => ({
    default: (await import('./stageScreens')).PerformScreen,
  })),
}
