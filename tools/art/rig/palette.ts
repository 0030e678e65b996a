/** Colours that the whole saga shares. Nothing is grey or black: darks lean to violet. */
export const CREAM = '#fff0d6'
export const GOLD = '#ffc94a'
export const STEEL = '#c4cdee'
export const LEATHER = '#9a5232'
export const NAVY = '#343868'
export const INK = '#341426'
