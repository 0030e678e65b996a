import { MODELS } from '@config/catalog/models'
import { STORIES, STORY_MS } from '@config/catalog/stories'
import type { Locale } from '@config/types/locale'
import type { Performance, Take } from '@config/types/performance'
import type { DialogueCue, Placement, Scene } from '@config/types/scene'
import type { Story } from '@config/types/story'
import { withAutoCuts } from '@modules/cameras/autoCamera'
import { EMPTY_PERFORMANCE, withFigureEvent } from '@modules/performance/performance'
import { makeTake } from '@modules/performance/take'
import { filmLine } from '@modules/scene/dialogue'
import { newScene } from '@modules/scene/newScene'

export interface Teller {
  locale: Locale
  translate(key: string, values?: Record<string, number>): string
  newId(): string
}

type PlacementIds = Record<string, string>

function marksOf({ cast }: Story, ids: PlacementIds, newId: () => string): Placement[] {
  return Object.entries(cast).flatMap(([modelId, { weapon, ...role }]) => {
    const mark: Placement = {
      id: ids[modelId],
      modelId,
      y: 0,
      scale: 1,
      holderId: null,
      startsOffstage: false,
      ...role,
    }
    if (!weapon) return [mark]
    return [
      mark,
      { ...mark, id: newId(), modelId: weapon, holderId: mark.id, startsOffstage: false },
    ]
  })
}

function readScript(
  { script }: Story,
  ids: PlacementIds,
  newId: () => string
): { cues: DialogueCue[]; moves: Performance } {
  const cues: DialogueCue[] = []
  let moves = { ...EMPTY_PERFORMANCE, durationMs: STORY_MS }
  for (const [seconds, who, direction] of script) {
    const at = Math.round(seconds * 1000)
    if (typeof direction === 'number') {
      const line = filmLine(MODELS.get(who).filmLineIds[direction - 1])
      cues.push({
        ...line,
        id: newId(),
        placementId: ids[who],
        order: cues.length,
        notBeforeMs: at,
      })
    } else {
      moves = withFigureEvent(
        moves,
        ids[who],
        typeof direction === 'string' ? { at, kind: direction } : { at, kind: 'go', ...direction }
      )
    }
  }
  return { cues, moves }
}

/** An empty scene with a story staged, performed and cut. Words that the child has written stay. */
export function tellStory(story: Story, empty: Scene, { locale, translate, newId }: Teller): Take {
  const ids = Object.fromEntries(Object.keys(story.cast).map((modelId) => [modelId, newId()]))
  const { cues, moves } = readScript(story, ids, newId)
  const followed = [null, ...story.follow]
  const { episode, heading, body } = empty.crawl
  const storyCrawl = {
    enabled: true,
    episode: translate('starters.episode', { number: STORIES.all.indexOf(story) + 1 }),
    heading: translate(`stories.${story.id}.title`),
    body: translate(`stories.${story.id}.crawl`),
  }
  const scene: Scene = {
    ...empty,
    trackId: story.trackId,
    crawl: (episode + heading + body).trim() ? empty.crawl : storyCrawl,
    placements: marksOf(story, ids, newId),
    cues,
    cueMode: 'auto',
    cameras: newScene({ ...empty, now: empty.createdAt }).cameras.map((camera, index) => {
      const who = followed[index]
      return { ...camera, targetPlacementId: who && ids[who] }
    }),
    activeCamera: 1,
  }
  const take = makeTake(scene, moves, locale, translate)
  return { ...take, performance: withAutoCuts(take, 0) }
}
