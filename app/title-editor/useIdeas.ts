import { useState } from 'react'

/** Hands out ideas one by one from a random start, and repeats none until all have had a turn. */
export function useIdeas<Idea>(ideas: readonly Idea[]): () => Idea {
  const [turn, setTurn] = useState(() => Math.floor(Math.random() * ideas.length))
  return () => {
    setTurn(turn + 1)
    return ideas[turn % ideas.length]
  }
}
