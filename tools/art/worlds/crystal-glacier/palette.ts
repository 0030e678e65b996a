import type { Palette } from '../../scenery/colours'

export const SNOW = '#eef6ff'
export const SLATE = '#34447c'
export const BERRY = '#f04c64'
export const BRASS = '#ffc058'
export const MINT = '#88ffd8'
export const HEARTH = '#ffa048'

export const ICE: Palette = ['#2040a0', '#48a8e8', '#e0ffff']
export const JADE: Palette = ['#106888', '#38d8b8', '#e8fff0']
export const AMETHYST: Palette = ['#4030a0', '#a070e8', '#ffd8ff']
