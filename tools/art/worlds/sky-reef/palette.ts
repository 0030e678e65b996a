import type { Palette } from '../../scenery/colours'

export const PEARL = '#fff4ec'
export const SAND = '#ffe0b0'
export const INK = '#302860'
export const BLUSH = '#ff80c8'

export const ROSE: Palette = ['#b02878', '#ff5890', '#ffc0c0']
export const MANGO: Palette = ['#e05038', '#ffa038', '#ffec90']
export const LILAC: Palette = ['#5038b0', '#9868e8', '#e8c0ff']
export const LAGOON: Palette = ['#106890', '#20c0b8', '#b0ffd8']
export const ROCK: Palette = ['#40488c', '#6870b8', '#a898d8']
export const CORALS = [ROSE, MANGO, LILAC, LAGOON]
