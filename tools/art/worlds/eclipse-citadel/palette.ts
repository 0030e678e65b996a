import type { Palette } from '../../scenery/colours'

export const GOLD = '#ffc858'
export const MAGENTA = '#ff50d0'
export const EMERALD = '#60ffb8'
export const MOONLIGHT = '#fff4d0'
export const WINDOW = ['#ffe0f8', MAGENTA] as const

export const STONE: Palette = ['#404c80', '#8490c0', '#d0d8f0']
export const ROOF: Palette = ['#401868', '#902c98', '#e058b8']
export const HEDGE: Palette = ['#0c5058', '#1c9878', '#80e898']
