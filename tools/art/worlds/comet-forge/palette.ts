import type { Palette } from '../../scenery/colours'

export const IRON = '#3c4478'
export const STEEL = '#8c9cd0'
export const COPPER = '#e07848'
export const BRASS = '#f8b848'
export const VERDIGRIS = '#28a8a8'
export const EMBER = '#ff7828'

export const BASALT: Palette = ['#302858', '#4c4884', '#7878b4']
export const FIRE: Palette = ['#e02838', '#ff8820', '#fff0a0']
export const COMET: Palette = ['#2850d0', '#50c8ff', '#f0ffff']
