import type { Frame } from '@config/types/frame'
import type { ActEvent, GoEvent, Performance, Take } from '@config/types/performance'
import type { CameraSlot } from '@config/types/scene'
import { AUTO_CAMERA_STEP_MS, chooseCamera, withAutoCuts } from '@modules/cameras/autoCamera'
import { slotAt } from '@modules/cameras/cuts'
import type { FloorPoint } from '@modules/math/vector'
import { createEngine, type Engine } from '@modules/performance/engine'
import { endingAt, hasEvents } from '@modules/performance/performance'
import { maxActionMs, movieTiming } from '@modules/titles/timing'
import { thinDrag } from './dragThinning'
import { asKeptMoves } from './keptMoves'
import {
  type Pass,
  performCut,
  performFigure,
  performNextLine,
  startPass,
  takeOverCuts,
} from './pass'
import {
  actionPosition,
  newShoot,
  nextShoot,
  type Shoot,
  type ShootInput,
  type ShootLengths,
  type ShootMode,
} from './shoot'

const WINDING = { strideMs: 2000, budgetMs: 40 }

export interface DirectorOptions {
  /** The scene, with the moves to perform on top of. */
  take: Take
  mode: ShootMode
  /** Whole milliseconds that never run backwards. */
  clock(): number
  /** In Play, after each pass that changed something. In Record, once, as the action ends. */
  onPerformed(performance: Performance): void
}

/** Runs one visit to Play or Record: it turns touches into events, on the clock that it is handed. */
export class Director {
  /** While the action is open, its take lasts as long as the limit allows. */
  readonly engine: Engine
  readonly limitMs: number
  shoot: Shoot
  pass: Pass
  autoCamera = false
  isWinding = false

  private readonly titles: Omit<ShootLengths, 'actionMs'>
  private readonly listeners = new Set<() => void>()
  private readonly lastDrags = new Map<string, GoEvent>()
  private nextLookMs = 0
  private woundMs = 0
  private shown: Frame | null = null
  /** The clock as the last input found it, so that every reading between two inputs agrees. */
  private now = 0

  constructor(private readonly options: DirectorOptions) {
    const { take, mode } = options
    this.titles = movieTiming(take)
    this.limitMs = maxActionMs(take.scene)
    this.shoot = newShoot(mode)
    this.pass = startPass(take.performance)
    this.engine = createEngine(take)
    this.setPass(this.pass)
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  actionMs(): number {
    return actionPosition(this.shoot, this.now, this.lengths())
  }

  /**
   * What the picture shows at this instant. Working out minutes of action at once would freeze a
   * phone, so after a far seek each call winds a little further, and the picture holds meanwhile.
   */
  frame(): Frame {
    const began = this.options.clock()
    const playheadMs = actionPosition(this.shoot, began, this.lengths())
    const isFar = playheadMs > this.woundMs + WINDING.strideMs
    let frame: Frame
    do {
      const strides = Math.floor(this.woundMs / WINDING.strideMs) + 1
      this.woundMs = Math.min(playheadMs, strides * WINDING.strideMs)
      frame = this.engine.frameAt(this.woundMs)
    } while (this.woundMs < playheadMs && this.options.clock() - began < WINDING.budgetMs)

    const wasWinding = this.isWinding
    this.isWinding = this.woundMs < playheadMs
    if (!this.isWinding || !this.shown) this.shown = frame
    if (isFar || wasWinding) this.announce()
    return this.shown
  }

  /** At the playhead, or while the picture winds, as far as that has come. */
  isOnstage(placementId: string): boolean {
    const ms = Math.min(this.actionMs(), this.woundMs + WINDING.strideMs)
    return this.engine.isOnstage(placementId, ms)
  }

  /** How far the countdown, the crawl or the credits have run. */
  phaseMs(): number {
    return this.now - this.shoot.since
  }

  /** The place in the movie, or null while none of it is running. */
  movieMs(): number | null {
    const { phase } = this.shoot
    if (phase === 'crawl') return this.phaseMs()
    if (phase === 'action') return this.titles.crawlMs + this.actionMs()
    return phase === 'credits' ? this.titles.crawlMs + this.actionMs() + this.phaseMs() : null
  }

  send(input: ShootInput): void {
    this.now = this.options.clock()
    const before = this.shoot.phase
    if (input.type === 'seek' && before === 'action') this.send({ type: 'stop' })
    // The playhead may go past the kept moves, so that more can be performed there.
    const lengths =
      input.type === 'seek' ? { ...this.titles, actionMs: this.limitMs } : this.lengths()
    const isAtEnd = input.type === 'start' && this.shoot.heldMs >= lengths.actionMs
    const shoot = isAtEnd ? { ...this.shoot, heldMs: 0 } : this.shoot
    this.shoot = nextShoot(shoot, input, this.now, lengths)

    const { phase } = this.shoot
    const wasFilming = before !== 'credits' && before !== 'wrapped'
    if (phase === 'paused') this.keepPass()
    else if (wasFilming && (phase === 'credits' || phase === 'wrapped')) this.wrap()
    else if (phase === 'action' && this.autoCamera) this.letAutoCameraLook(this.actionMs())
    this.announce()
  }

  act(placementId: string, kind: ActEvent['kind']): void {
    this.perform((at) => performFigure(this.pass, placementId, { at, kind }))
  }

  drag(placementId: string, point: FloorPoint, released: boolean): void {
    this.perform((at) => {
      const event = thinDrag(this.lastDrags.get(placementId), at, point, released)
      if (released) this.lastDrags.delete(placementId)
      else if (event) this.lastDrags.set(placementId, event)
      return event ? performFigure(this.pass, placementId, event) : this.pass
    })
  }

  nextLine(): void {
    this.perform((at) => performNextLine(this.pass, this.engine.take.scene, at))
  }

  cut(slot: CameraSlot): void {
    this.autoCamera = false
    this.perform((at) => performCut(this.pass, { at, slot }), { beforeAction: true })
  }

  toggleAutoCamera(): void {
    if (this.autoCamera) this.autoCamera = false
    else {
      this.perform(
        (at) => {
          this.setPass(takeOverCuts(this.pass, at))
          this.autoCamera = true
          this.nextLookMs = at
          this.letAutoCameraLook(at)
          return this.pass
        },
        { beforeAction: true }
      )
    }
    this.announce()
  }

  /** Kept moves that are only being watched stop at their end; a performer gets until the limit. */
  private lengths(): ShootLengths {
    const { performance, takenOver } = this.pass
    const isWatching = takenOver.length === 0 && hasEvents(performance)
    return {
      ...this.titles,
      actionMs: Math.min(this.limitMs, isWatching ? performance.durationMs : Infinity),
    }
  }

  /** Performing while Play is paused starts it again from there. */
  private perform(change: (at: number) => Pass, { beforeAction = false } = {}): void {
    this.send({ type: 'tick' })
    const { phase } = this.shoot
    const at = this.actionMs()
    const isEarly = phase === 'ready' || phase === 'countdown' || phase === 'crawl'
    const isOpen = phase === 'action' || phase === 'paused' || (beforeAction && isEarly)
    if (!isOpen || at >= this.limitMs) return
    this.setPass(change(at))
    if (phase === 'paused' && this.pass.takenOver.length > 0) this.send({ type: 'start' })
    this.announce()
  }

  private letAutoCameraLook(at: number): void {
    if (at < this.nextLookMs) return
    this.nextLookMs = at + AUTO_CAMERA_STEP_MS
    const slot = chooseCamera(this.engine, at)
    if (slot !== slotAt(this.engine.take, at)) this.setPass(performCut(this.pass, { at, slot }))
  }

  private keepPass(): void {
    if (this.pass.takenOver.length === 0) return
    const { take } = this.engine
    const { before, performance } = this.pass
    const performed = {
      ...take,
      performance: asKeptMoves({ ...take, performance }, { ...take, performance: before }),
    }
    // The auto camera finishes the job, so that pausing doesn't leave the rest on one shot.
    const kept = this.autoCamera
      ? withAutoCuts(performed, this.shoot.heldMs + 1)
      : performed.performance
    this.autoCamera = false
    this.lastDrags.clear()
    this.setPass(startPass(kept))
    this.options.onPerformed(kept)
  }

  private wrap(): void {
    const performance = endingAt(this.pass.performance, this.shoot.heldMs)
    this.engine.setPerformance(performance)
    this.options.onPerformed(performance)
  }

  private setPass(pass: Pass): void {
    this.pass = pass
    this.engine.setPerformance({ ...pass.performance, durationMs: this.limitMs })
  }

  private announce(): void {
    for (const listener of this.listeners) listener()
  }
}
