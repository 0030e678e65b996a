import type { AssetPath, FilmLine, Model, Pack, Track, World } from '@config/types/content'
import { ENVELOPE_STEP_MS } from '@constants/timing'
import { FILM_LINES } from './filmLines'
import { MODELS } from './models'
import { PACKS } from './packs'
import { SOUND_EFFECTS, type SoundEffect } from './soundEffects'
import { TRACKS } from './tracks'
import { WORLDS } from './worlds'

interface Content {
  packs: readonly Pack[]
  worlds: readonly World[]
  models: readonly Model[]
  tracks: readonly Track[]
  filmLines: readonly FilmLine[]
  soundEffects: readonly SoundEffect[]
}

interface DecodedAudio {
  durationMs: number
  peak: number
}

/** What the app really ships. */
interface Bundle {
  files: ReadonlySet<AssetPath>
  /** A file that can't be decoded has no entry. */
  audio: ReadonlyMap<AssetPath, DecodedAudio>
  stringsByLocale: Readonly<Record<string, unknown>>
}

export const CONTENT: Content = {
  packs: PACKS.all,
  worlds: WORLDS.all,
  models: MODELS.all,
  tracks: TRACKS.all,
  filmLines: FILM_LINES.all,
  soundEffects: SOUND_EFFECTS.all,
}

const PACK_SIZES = {
  free: { world: 2, character: 6, weapon: 4, ship: 2, track: 3 },
  paid: { world: 2, character: 6, weapon: 2, ship: 2, track: 3 },
  new: { world: 2, character: 4, weapon: 2, ship: 2, track: 3 },
}
/** One for each voice filter. */
const FREE_ROLES = ['villain', 'pilot', 'trooper']
const LINE_MS = { min: 1000, max: 3500 }
const TRACK_MS = { min: 60_000, max: 90_000 }
const EFFECT_MS = { min: 50, max: 3000 }
/** A decoder may keep the padding of the last AAC frame. Loops and WAV files have none. */
const AAC_FRAME_MS = 44
const SILENT_PEAK = 0.05

function* duplicateIds(content: Content): Generator<string> {
  for (const name of Object.keys(content) as (keyof Content)[]) {
    const ids = content[name].map((entry) => entry.id)
    for (const id of new Set(ids.filter((each, index) => ids.indexOf(each) !== index))) {
      yield `${id} appears more than once in ${name}`
    }
  }
}

/** An owner lists its items and each item names its owner. Both sides must agree. */
function* brokenLinks<Owner extends { id: string }, Item extends { id: string }>(
  owners: readonly Owner[],
  listedBy: (owner: Owner) => readonly string[],
  items: readonly Item[],
  ownerOf: (item: Item) => string
): Generator<string> {
  for (const owner of owners) {
    for (const id of listedBy(owner)) {
      const item = items.find((each) => each.id === id)
      if (!item) yield `${owner.id} lists ${id}, which doesn't exist`
      else if (ownerOf(item) !== owner.id) yield `${owner.id} lists ${id}, which isn't its own`
    }
  }
  for (const item of items) {
    const owner = owners.find((each) => each.id === ownerOf(item))
    if (!owner) yield `${item.id} belongs to ${ownerOf(item)}, which doesn't exist`
    else if (!listedBy(owner).includes(item.id)) yield `${owner.id} doesn't list its ${item.id}`
  }
}

function* badReferences({ packs, worlds, models, tracks, filmLines }: Content): Generator<string> {
  const packOf = (item: World | Model | Track): string => item.packId
  yield* brokenLinks(packs, (pack) => pack.worldIds, worlds, packOf)
  yield* brokenLinks(packs, (pack) => pack.modelIds, models, packOf)
  yield* brokenLinks(packs, (pack) => pack.trackIds, tracks, packOf)
  yield* brokenLinks(
    models,
    (model) => model.filmLineIds,
    filmLines,
    (line) => line.modelId
  )
}

function* wrongPacks({ packs, models }: Content): Generator<string> {
  const freeCount = packs.filter((pack) => pack.isFree).length
  if (freeCount !== 1) yield `${freeCount} packs are free, not 1`
  for (const pack of packs) {
    const own = models.filter((model) => pack.modelIds.includes(model.id))
    const kinds = [
      ...pack.worldIds.map(() => 'world'),
      ...pack.trackIds.map(() => 'track'),
      ...own.map((model) => model.kind),
    ]
    const sizes = PACK_SIZES[pack.isFree ? 'free' : pack.isNew ? 'new' : 'paid']
    for (const [kind, size] of Object.entries(sizes)) {
      const count = kinds.filter((each) => each === kind).length
      if (count !== size) yield `${pack.id} needs ${size} ${kind}s and has ${count}`
    }
    if (pack.isFree) {
      for (const role of FREE_ROLES) {
        const isCast = own.some((model) => model.kind === 'character' && model.role === role)
        if (!isCast) yield `${pack.id} has no ${role}`
      }
    } else if (
      !pack.productId ||
      packs.some((other) => other !== pack && other.productId === pack.productId)
    ) {
      yield `${pack.id} has no product id of its own`
    }
  }
}

function* missingArt({ packs, worlds, models }: Content, { files }: Bundle): Generator<string> {
  const paths = [
    ...packs.map((pack) => pack.picturePath),
    ...[...worlds, ...models].flatMap((item) => [
      item.assetPath,
      item.lightAssetPath,
      item.picturePath,
    ]),
  ]
  for (const path of paths) if (!files.has(path)) yield `${path} is missing`
}

function* badAudio(
  { tracks, filmLines, soundEffects }: Content,
  bundle: Bundle
): Generator<string> {
  const lines = filmLines.flatMap((line) => Object.values(line.audio))
  const sounds = [
    ...tracks.map((track) => ({ ...track, ...TRACK_MS, slackMs: 1 })),
    ...lines.map((line) => ({ ...line, ...LINE_MS, slackMs: AAC_FRAME_MS })),
    ...soundEffects.flatMap(({ audioPaths, durationMs }) =>
      audioPaths.map((audioPath) => ({ audioPath, durationMs, ...EFFECT_MS, slackMs: 1 }))
    ),
  ]
  for (const { audioPath, durationMs, min, max, slackMs } of sounds) {
    if (durationMs < min || durationMs > max) {
      yield `${audioPath} is listed at ${durationMs} ms, outside ${min} to ${max}`
    }
    const decoded = bundle.audio.get(audioPath)
    if (!bundle.files.has(audioPath)) yield `${audioPath} is missing`
    else if (!decoded) yield `${audioPath} can't be decoded`
    else {
      if (decoded.peak < SILENT_PEAK) yield `${audioPath} is silent`
      if (Math.abs(decoded.durationMs - durationMs) > slackMs) {
        yield `${audioPath} lasts ${Math.round(decoded.durationMs)} ms, not ${durationMs}`
      }
    }
  }
  for (const { audioPath, durationMs, envelope } of lines) {
    const fits = Math.abs(envelope.length - durationMs / ENVELOPE_STEP_MS) <= 1
    if (!fits || !/^\d*[1-9]\d*$/.test(envelope)) yield `${audioPath} has the wrong envelope`
  }
}

function* missingStrings(content: Content, { stringsByLocale }: Bundle): Generator<string> {
  const keys = [
    ...[...content.packs, ...content.worlds, ...content.models].map((item) => item.nameKey),
    ...content.tracks.map((track) => track.titleKey),
    ...content.filmLines.map((line) => line.textKey),
  ]
  for (const [locale, strings] of Object.entries(stringsByLocale)) {
    for (const key of keys) {
      const text = key.split('.').reduce<unknown>((group, name) => Object(group)[name], strings)
      if (typeof text !== 'string' || !text.trim()) yield `${key} has no text in ${locale}`
    }
  }
}

/** Every problem with the content, a sentence each. TypeScript has already checked its shape. */
export function checkCatalog(content: Content, bundle: Bundle): string[] {
  return [
    ...duplicateIds(content),
    ...badReferences(content),
    ...wrongPacks(content),
    ...missingArt(content, bundle),
    ...badAudio(content, bundle),
    ...missingStrings(content, bundle),
  ]
}
