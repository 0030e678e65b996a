import type { Vec3 } from '@config/types/geometry'
import { defineCatalog } from './defineCatalog'

/** Light in linear red, green and blue, as the shaders take it. */
export type LinearRgb = readonly [number, number, number]

/** A world's drifting particles, which the stage draws apart from the still scenery. */
export interface Motes {
  shape: 'glow' | 'flake' | 'bubble' | 'star'
  /** sRGB hex. Each mote takes one. */
  colors: readonly string[]
  count: number
  /** The mean radius in metres, with any halo. */
  size: number
  /** Metres a second. */
  drift: Vec3
  /** How far a mote strays from its course, in metres. */
  wander: number
  /** The share of its brightness that slowly comes and goes, from 0 to 1. */
  twinkle: number
}

/** How a world lights and surrounds the cast. Its id is the world's. */
export interface WorldLook {
  id: string
  sky: LinearRgb
  ground: LinearRgb
  key: LinearRgb
  rimLeft: LinearRgb
  rimRight: LinearRgb
  /** sRGB hex. */
  shadowColor: string
  /** The way that shadows fall, in degrees: 0 is -Z and 90 is +X. The baked sun stands opposite. */
  shadowBearing: number
  /** What feet and falls kick up, as sRGB hex. */
  dustColor: string
  motes: Motes
}

export const WORLD_LOOKS = defineCatalog<WorldLook>('world look', [
  {
    id: 'treetop-command',
    sky: [0.38, 0.42, 0.62],
    ground: [0.42, 0.27, 0.36],
    key: [0.72, 0.66, 0.52],
    rimLeft: [1, 0.55, 0.25],
    rimRight: [0.25, 0.5, 1],
    shadowColor: '#27103f',
    shadowBearing: 118,
    dustColor: '#e8c0a0',
    motes: {
      shape: 'glow',
      colors: ['#fff2a0', '#d8ff8a', '#ffc860'],
      count: 70,
      size: 0.07,
      drift: { x: 0.04, y: 0.03, z: 0 },
      wander: 0.7,
      twinkle: 0.85,
    },
  },
  {
    id: 'fossil-dunes',
    sky: [0.38, 0.5, 0.6],
    ground: [0.52, 0.32, 0.32],
    key: [0.76, 0.66, 0.5],
    rimLeft: [0.2, 0.75, 0.85],
    rimRight: [1, 0.72, 0.32],
    shadowColor: '#4a1a48',
    shadowBearing: 285,
    dustColor: '#f8c8a0',
    motes: {
      shape: 'flake',
      colors: ['#ffe6b8', '#ffc890', '#fff4dc'],
      count: 110,
      size: 0.022,
      drift: { x: -1.3, y: 0.04, z: 0.25 },
      wander: 0.3,
      twinkle: 0.4,
    },
  },
  {
    id: 'crystal-glacier',
    sky: [0.36, 0.5, 0.64],
    ground: [0.32, 0.32, 0.5],
    key: [0.72, 0.64, 0.54],
    rimLeft: [0.25, 1, 0.7],
    rimRight: [0.6, 0.45, 1],
    shadowColor: '#0a1440',
    shadowBearing: 110,
    dustColor: '#e0f4ff',
    motes: {
      shape: 'flake',
      colors: ['#ffffff', '#d8f0ff', '#d0fff0'],
      count: 160,
      size: 0.035,
      drift: { x: 0.2, y: -0.55, z: 0.05 },
      wander: 0.35,
      twinkle: 0.15,
    },
  },
  {
    id: 'comet-forge',
    sky: [0.4, 0.38, 0.58],
    ground: [0.58, 0.3, 0.24],
    key: [0.72, 0.64, 0.54],
    rimLeft: [0.3, 0.65, 1],
    rimRight: [1, 0.45, 0.12],
    shadowColor: '#160a2c',
    shadowBearing: 105,
    dustColor: '#b8a0c0',
    motes: {
      shape: 'glow',
      colors: ['#ffb040', '#ff7028', '#ffe080'],
      count: 90,
      size: 0.055,
      drift: { x: 0.12, y: 0.6, z: 0 },
      wander: 0.4,
      twinkle: 0.6,
    },
  },
  {
    id: 'sky-reef',
    sky: [0.5, 0.46, 0.6],
    ground: [0.28, 0.4, 0.48],
    key: [0.72, 0.64, 0.52],
    rimLeft: [0.25, 0.8, 0.95],
    rimRight: [1, 0.55, 0.5],
    shadowColor: '#0a2450',
    shadowBearing: 280,
    dustColor: '#c8f4f0',
    motes: {
      shape: 'bubble',
      colors: ['#ffffff', '#ffd0ec', '#c0fff8'],
      count: 55,
      size: 0.09,
      drift: { x: -0.08, y: 0.32, z: 0 },
      wander: 0.3,
      twinkle: 0.1,
    },
  },
  {
    id: 'eclipse-citadel',
    sky: [0.34, 0.5, 0.54],
    ground: [0.4, 0.28, 0.46],
    key: [0.74, 0.65, 0.56],
    rimLeft: [0.35, 1, 0.6],
    rimRight: [1, 0.3, 0.8],
    shadowColor: '#0c1030',
    shadowBearing: 115,
    dustColor: '#b8c8e0',
    motes: {
      shape: 'star',
      colors: ['#fff0b0', '#ff9ce8', '#a8ffd8'],
      count: 70,
      size: 0.07,
      drift: { x: -0.06, y: 0.1, z: -0.06 },
      wander: 0.45,
      twinkle: 0.8,
    },
  },
])
