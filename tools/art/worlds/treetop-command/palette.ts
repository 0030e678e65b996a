import type { Palette } from '../../scenery/colours'

export const CREAM = '#f6e6cc'
export const TEAL = '#1fa6a6'
export const ORANGE = '#f58432'
export const NAVY = '#2c3560'
export const WOOD = '#9a5c3c'
export const BARK = '#6a4040'
export const ROPE = '#e0b078'
export const AMBER = '#ffc060'
export const CYAN = '#6ff6ff'

export const GREEN: Palette = ['#0f6a72', '#2fae7c', '#b4e060']
export const PINK: Palette = ['#8a2c80', '#ee5c88', '#ffb890']
export const BLUE: Palette = ['#1c4c8c', '#1f9aa8', '#7ce0b8']
