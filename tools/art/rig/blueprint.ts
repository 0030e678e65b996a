import type { Joint } from '../kit/glb'
import type { Point } from '../kit/points'
import type { Parts } from './parts'

/** What each model's source file returns from its `blueprint` function. */
export interface Blueprint {
  body: Parts
  /** Halos and flames, drawn see-through. Their colour's alpha is their strength. */
  glow?: Parts
  joints?: Joint[]
  extras: { height: number } | { tip: Point } | { engines: Point[]; guns: Point[] }
}
