import { type ComponentType, lazy } from 'react'
import { HomeScreen } from '../home/HomeScreen'
import { ReviewScreen } from '../review/ReviewScreen'
import { TitleEditorScreen } from '../title-editor/TitleEditorScreen'
import { WorldPickerScreen } from '../world-picker/WorldPickerScreen'
import type { Routes, ScreenProps } from './routes'

/** Screens that draw in 3D load when they are first opened, so that Home starts without them. */
export const SCREENS: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> } = {
  Home: HomeScreen,
  WorldPicker: WorldPickerScreen,
  TitleEditor: TitleEditorScreen,
  Review: ReviewScreen,
  Perform: lazy(async () => ({
    default: (await import('../perform/PerformScreen')).PerformScreen,
  })),
}
