import { screenColor } from '../materials/screenColor'

export const GOLD = screenColor('#ffd23f')
export const FLAME = screenColor('#ff7a2e')
export const SMOKE = screenColor('#c9bce4')
export const SELECTION = screenColor('#4dbbff')
