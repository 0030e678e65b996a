import type { Palette } from '../../scenery/colours'

export const BONE = '#fffaf0'
export const OLD_BONE = '#d0b0c0'
export const HOLLOW = '#5c2c5c'
export const TIMBER = '#8c5040'
export const TURQUOISE = '#18b4b4'
export const CORAL = '#f0604c'
export const GOLD = '#ffc040'
export const INDIGO = '#3c4898'

export const SAND: Palette = ['#884888', '#cc7488', '#f8a888']
export const SANDSTONE: Palette = ['#7c3868', '#c05868', '#ec9c80']
export const AMBER: Palette = ['#e05818', '#ffa820', '#fff0a0']
export const CACTUS: Palette = ['#10606c', '#20a890', '#98e890']
