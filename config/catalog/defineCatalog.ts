export interface Catalog<Entry> {
  /** In the order that screens list them. */
  all: readonly Entry[]
  has(id: string): boolean
  /** Throws on an unknown id: stored records are checked with `has` as they load. */
  get(id: string): Entry
}

export function defineCatalog<Entry extends { id: string }>(
  name: string,
  entries: readonly Entry[]
): Catalog<Entry> {
  const all = Object.freeze(entries.map((entry) => Object.freeze(entry)))
  const byId = new Map(all.map((entry) => [entry.id, entry]))
  return Object.freeze({
    all,
    has: (id: string) => byId.has(id),
    get(id: string) {
      const entry = byId.get(id)
      if (!entry) throw new Error(`No ${name} has the id "${id}"`)
      return entry
    },
  })
}
