import { MAX_CREDIT_ROWS, MAX_CUES, MAX_PLACEMENTS } from '@config/limits'
import type { Scene } from '@config/types/scene'
import { missingPackIds } from './ownership'

export interface BrokenRule {
  rule: 'locked' | 'placements' | 'cues' | 'credits' | 'lastCamera'
  limit?: number
}

/** The first rule that a scene breaks, or null if it may be kept. */
export function brokenRule(scene: Scene, ownedPackIds: readonly string[]): BrokenRule | null {
  if (missingPackIds(scene, ownedPackIds).length > 0) return { rule: 'locked' }
  if (scene.placements.length > MAX_PLACEMENTS) return { rule: 'placements', limit: MAX_PLACEMENTS }
  if (scene.cues.length > MAX_CUES) return { rule: 'cues', limit: MAX_CUES }
  if (scene.credits.length > MAX_CREDIT_ROWS) return { rule: 'credits', limit: MAX_CREDIT_ROWS }
  if (!scene.cameras.some((camera) => camera.enabled)) return { rule: 'lastCamera' }
  return null
}
