import { SPACE } from '@constants/theme'
import type { Layout } from '@hooks/useLayout'
import type { ViewInset } from '@stage/types'

export type TabName = 'Cast' | 'Props' | 'Dialogue' | 'Music' | 'Cameras' | 'Titles'

export interface Box {
  left: number
  top: number
  width: number
  height: number
}

export interface EditorLayout {
  hud: Box
  dock: Box
  /** On a tablet on its side, the dock has room to spare. */
  isDockTall: boolean
  /** What neither the HUD nor the dock covers. */
  stage: Box
  /** The foot of `stage`, for the action discs and their like. */
  shelf: Box
  /** The camera composes inside this. */
  inset: ViewInset
  aspect: number
}

const HUD_HEIGHT = 64
export const TITLE_TAB_HEIGHT = 28
const LOW_HUD_HEIGHT = 56
const NARROW_PHONE = 380
const SHELF_HEIGHT = 76
const DOCK_WIDTH = 346
const TALL_DOCK = 420
const DOCK_HEIGHTS = { Cast: 234, Props: 234, Titles: 234, Cameras: 322, Dialogue: 396, Music: 396 }
const SHORTEST_STAGE = { usual: 170, withCameras: 216 }
/** Five action discs in a row. */
const NARROWEST_STAGE = 290

function boxes({ width, height, insets, isLandscape }: Layout, tab: TabName): [Box, Box, Box] {
  const left = Math.max(insets.left, SPACE.s)
  const right = width - Math.max(insets.right, SPACE.s)
  const bottom = height - Math.max(insets.bottom, SPACE.s)
  const hud = {
    left: left + SPACE.xs,
    top: Math.max(insets.top, SPACE.m) + (isLandscape ? 0 : TITLE_TAB_HEIGHT),
    width: right - left - SPACE.s,
    height: isLandscape || width < NARROW_PHONE ? LOW_HUD_HEIGHT : HUD_HEIGHT,
  }
  const top = hud.top + hud.height + SPACE.m
  const below = { left, top, width: right - left, height: bottom - top }
  if (isLandscape) {
    const dockWidth = Math.min(DOCK_WIDTH, below.width - NARROWEST_STAGE)
    const dock = { ...below, left: right - dockWidth, width: dockWidth }
    return [hud, dock, { ...below, width: below.width - dockWidth - SPACE.s }]
  }
  const dockHeight = Math.min(
    DOCK_HEIGHTS[tab],
    below.height - (tab === 'Cameras' ? SHORTEST_STAGE.withCameras : SHORTEST_STAGE.usual)
  )
  const dock = { ...below, top: bottom - dockHeight, height: dockHeight }
  return [hud, dock, { ...below, height: below.height - dockHeight - SPACE.s }]
}

export function editorLayout(layout: Layout, tab: TabName): EditorLayout {
  const [hud, dock, stage] = boxes(layout, tab)
  const shelf = { ...stage, top: stage.top + stage.height - SHELF_HEIGHT, height: SHELF_HEIGHT }
  const isDockTall = layout.isLandscape && dock.height > TALL_DOCK
  const isShelfBare = tab === 'Music' || (tab === 'Dialogue' && !layout.isLandscape)
  // The shelf is never solid, so the picture may use half of it.
  const clearHeight = stage.height - (isShelfBare ? 0 : SHELF_HEIGHT / 2)
  const inset = {
    top: stage.top,
    left: stage.left,
    right: layout.width - stage.left - stage.width,
    bottom: layout.height - stage.top - clearHeight,
  }
  return { hud, dock, isDockTall, stage, shelf, inset, aspect: stage.width / clearHeight }
}

export function isPaletteTab(tab: TabName): boolean {
  return tab === 'Cast' || tab === 'Props'
}
