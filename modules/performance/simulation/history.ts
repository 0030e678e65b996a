const TICKS_PER_BLOCK = 20
const BLOCKS_KEPT = 6

/** Any tick of a simulation, in any order, at a cost and a memory that barely grow with its length. */
export interface History<State> {
  at(tick: number): State
  /** Drops every state after `tick`, because what led to them has changed. */
  forgetAfter(tick: number): void
}

export function createHistory<State>(
  opening: State,
  next: (state: State) => State
): History<State> {
  /** The first state of each block. */
  const checkpoints = [opening]
  /** The blocks used lately, each as far as it has been stepped. */
  const blocks = new Map<number, State[]>()

  function stateIn(block: number, offset: number): State {
    let states = blocks.get(block)
    if (!states) {
      states = [checkpoints[block]]
      blocks.set(block, states)
      if (blocks.size > BLOCKS_KEPT) blocks.delete(blocks.keys().next().value!)
    }
    while (states.length <= offset) states.push(next(states[states.length - 1]))
    return states[offset]
  }

  return {
    at(tick) {
      const block = Math.floor(tick / TICKS_PER_BLOCK)
      while (checkpoints.length <= block) {
        checkpoints.push(stateIn(checkpoints.length - 1, TICKS_PER_BLOCK))
      }
      return stateIn(block, tick % TICKS_PER_BLOCK)
    },
    forgetAfter(tick) {
      const lastBlock = Math.floor(tick / TICKS_PER_BLOCK)
      checkpoints.splice(lastBlock + 1)
      blocks.get(lastBlock)?.splice((tick % TICKS_PER_BLOCK) + 1)
      for (const block of [...blocks.keys()]) if (block > lastBlock) blocks.delete(block)
    },
  }
}
