import en from '@config/locales/en.json'
import ru from '@config/locales/ru.json'
import { checkCatalog, CONTENT } from '../checkCatalog'

const copy = (value) => JSON.parse(JSON.stringify(value))

/** The real catalogs, with a bundle that holds all that they name. */
function intactContent() {
  const content = copy(CONTENT)
  const sounds = [
    ...content.tracks,
    ...content.filmLines.flatMap((line) => Object.values(line.audio)),
    ...content.soundEffects.flatMap((effect) =>
      effect.audioPaths.map((audioPath) => ({ ...effect, audioPath }))
    ),
  ]
  const audio = new Map(
    sounds.map(({ audioPath, durationMs }) => [audioPath, { durationMs, peak: 0.8 }])
  )
  const files = new Set(JSON.stringify(content).match(/[\w/-]+\.(glb|jpg|m4a|wav)/g))
  return { content, bundle: { files, audio, stringsByLocale: copy({ en, ru }) } }
}

function problemsAfter(...breakages) {
  const { content, bundle } = intactContent()
  for (const breakage of breakages) breakage({ ...content, ...bundle })
  return checkCatalog(content, bundle)
}

const BREAKAGES = [
  ['heroes-march appears more than once in tracks', ({ tracks }) => tracks.push(tracks[0])],
  [
    "eclipse lists atlantis, which doesn't exist",
    ({ packs }) => packs[2].worldIds.push('atlantis'),
  ],
  ["eclipse lists tavi, which isn't its own", ({ packs }) => packs[2].modelIds.push('tavi')],
  [
    "fossil-dunes belongs to lost, which doesn't exist",
    ({ worlds }) => (worlds[1].packId = 'lost'),
  ],
  ["tavi doesn't list its tavi-6", ({ models }) => models[0].filmLineIds.pop()],
  ['eclipse needs 3 tracks and has 2', ({ packs }) => packs[2].trackIds.pop()],
  ['fire-and-frost needs 2 ships and has 1', ({ packs }) => packs[1].modelIds.pop()],
  ['first-flight has no villain', ({ models }) => (models[1].role = 'hero')],
  ['2 packs are free, not 1', ({ packs }) => (packs[1].isFree = true)],
  [
    'eclipse has no product id of its own',
    ({ packs }) => (packs[2].productId = packs[1].productId),
  ],
  ...[
    'characters/tavi.glb',
    'weapons/light/zapper.glb',
    'worlds/sky-reef.glb',
    'pictures/models/swift.jpg',
    'pictures/worlds/sky-reef.jpg',
    'pictures/packs/eclipse.jpg',
    'music/dark-sun.m4a',
    'lines/ru/zip-2.m4a',
    'effects/step-4.wav',
  ].map((path) => [`${path} is missing`, ({ files }) => files.delete(path)]),
  ["effects/go-1.wav can't be decoded", ({ audio }) => audio.delete('effects/go-1.wav')],
  ['lines/en/oli-1.m4a is silent', ({ audio }) => (audio.get('lines/en/oli-1.m4a').peak = 0.001)],
  [
    'music/coral-drift.m4a lasts',
    ({ audio }) => (audio.get('music/coral-drift.m4a').durationMs += 21),
  ],
  ['lines/ru/oli-1.m4a lasts', ({ audio }) => (audio.get('lines/ru/oli-1.m4a').durationMs -= 100)],
  ['music/shadow-waltz.m4a is listed at 0 ms', ({ tracks }) => (tracks[1].durationMs = 0)],
  [
    'lines/en/tavi-1.m4a has the wrong envelope',
    ({ filmLines }) => (filmLines[0].audio.en.envelope = '19'),
  ],
  [
    'lines.moss-6 has no text in ru',
    ({ stringsByLocale }) => (stringsByLocale.ru.lines['moss-6'] = ' '),
  ],
  ['worlds.sky-reef has no text in en', ({ stringsByLocale }) => delete stringsByLocale.en.worlds],
]

describe('checkCatalog', () => {
  it('finds nothing wrong with intact content', () => {
    expect(problemsAfter()).toEqual([])
  })

  it.each(BREAKAGES)('reports that %s', (problem, breakage) => {
    expect(problemsAfter(breakage)).toContainEqual(expect.stringContaining(problem))
  })

  it('reports every problem at once', () => {
    expect(problemsAfter(...BREAKAGES.map(([, breakage]) => breakage))).toEqual(
      expect.arrayContaining(BREAKAGES.map(([problem]) => expect.stringContaining(problem)))
    )
  })
})
