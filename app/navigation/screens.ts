import { type ComponentType, lazy } from 'react'
import type { Routes, ScreenProps } from './routes'

/** Screens that draw in 3D load when they are first opened, so that Home starts without them. */
export const SCREENS: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> } = {}
