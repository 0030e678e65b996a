export const COLORS = {
  ink: '#0A0E2A',
  white: '#FFFFFF',
  night: '#141456',
  dusk: '#2A1A85',
  panel: '#161D5CEB',
  sheet: '#161D5C',
  hud: '#0A0E2AE6',
  raised: '#2B3890',
  track: '#3F4BA8',
  scrim: '#120C4AC7',
  blue: '#126BE6',
  mint: '#5BE8A4',
  paleMint: '#B6F7D7',
  soft: '#C8D1FA',
  brass: '#FFD25E',
  danger: '#FFA3B0',
  sky: '#4DBBFF',
  quiet: '#7688E6',
  crimson: '#F0385E',
} as const
export type ColorName = keyof typeof COLORS

export interface Tone {
  /** Top to bottom. */
  fill: readonly [string, string]
  outline: string
  lip: string
  text: ColorName
}

const bright = (top: string, bottom: string, lip: string): Tone => ({
  fill: [top, bottom],
  outline: COLORS.white,
  lip,
  text: 'ink',
})

export const TONES = {
  crimson: { fill: ['#DB1F48', '#A50E32'], outline: '#FF8A9C', lip: '#690821', text: 'white' },
  blue: { fill: ['#126BE6', '#0A4CB8'], outline: COLORS.sky, lip: '#072F78', text: 'white' },
  raised: {
    fill: [COLORS.raised, COLORS.raised],
    outline: COLORS.quiet,
    lip: COLORS.ink,
    text: 'white',
  },
  dark: { fill: [COLORS.ink, COLORS.ink], outline: COLORS.quiet, lip: COLORS.ink, text: 'white' },
  violet: { fill: ['#5B3FD0', '#37259A'], outline: COLORS.quiet, lip: COLORS.ink, text: 'white' },
  danger: {
    fill: [COLORS.sheet, COLORS.sheet],
    outline: '#FF8A9C',
    lip: COLORS.ink,
    text: 'danger',
  },
  brass: { ...bright('#FFE08A', '#FFBE33', '#9A6400'), outline: '#FFF1C4' },
  mint: bright(COLORS.mint, COLORS.mint, '#1B8551'),
  walk: bright('#9CF5B8', '#45D68A', '#1B8551'),
  fire: bright('#FFCB8A', '#FF9440', '#A9540F'),
  swing: bright('#FFBCE0', '#FF7CBF', '#AD3573'),
  fly: bright('#AEF4F7', '#48D4E8', '#15808F'),
  fall: bright('#DCCBFF', '#AE90FF', '#6344BD'),
} as const satisfies Record<string, Tone>
export type ToneName = keyof typeof TONES

export const FONTS = {
  display: 'Rubik_800ExtraBold_Italic',
  label: 'Nunito_800ExtraBold',
  prose: 'Nunito_700Bold',
} as const

export const TYPE = {
  display: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 32 },
  title: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 26 },
  heading: { fontFamily: FONTS.display, fontSize: 18, lineHeight: 22 },
  label: { fontFamily: FONTS.label, fontSize: 16, lineHeight: 20 },
  small: { fontFamily: FONTS.label, fontSize: 14, lineHeight: 18 },
  tiny: { fontFamily: FONTS.label, fontSize: 12, lineHeight: 14 },
  prose: { fontFamily: FONTS.prose, fontSize: 16, lineHeight: 22 },
  note: { fontFamily: FONTS.prose, fontSize: 14, lineHeight: 18 },
} as const
export type TypeName = keyof typeof TYPE

export const RADIUS = {
  field: 12,
  button: 16,
  large: 20,
  panel: 24,
  sheet: 32,
  round: 999,
} as const
export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const

export const OUTLINE = 2
export const TARGET = 48
export const DISABLED_OPACITY = 0.45
export const DIALOG_WIDTH = 560
/** A landscape window this tall is a tablet's or a computer's, and has room to spare. */
export const ROOMY_HEIGHT = 520

/** A `boxShadow` in an accent colour, given as six-digit hex. */
export function glow(color: string): string {
  return `0 4px 16px ${color}66`
}
