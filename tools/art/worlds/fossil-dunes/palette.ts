import type { Palette } from '../../scenery/colours'

export const BONE = '#fff0d4'
export const OLD_BONE = '#e0a888'
export const HOLLOW = '#5c2c5c'
export const TIMBER = '#8c5040'
export const TURQUOISE = '#18b4b4'
export const CORAL = '#f0604c'
export const GOLD = '#ffc040'
export const INDIGO = '#3c4898'

export const SAND: Palette = ['#c06478', '#ec9880', '#ffc898']
export const SANDSTONE: Palette = ['#94405c', '#d8705c', '#f8b884']
export const AMBER: Palette = ['#e05818', '#ffa820', '#fff0a0']
export const CACTUS: Palette = ['#10606c', '#20a890', '#98e890']
