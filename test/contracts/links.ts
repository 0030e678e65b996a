import type { FilePath } from '@services/files'
import type { Link, Links } from '@services/links'

export interface LinksSubject {
  links: Links
  /** A service that turns every upload down. */
  refusing: Links
  /** A service that takes a request and never answers. */
  silent: Links
  moviePath: FilePath
  isLive(link: Link): Promise<boolean>
  /** Counts the uploads that are held, once none is running. */
  countHeld(): Promise<number>
}

const DAY_MS = 24 * 60 * 60_000

export function describeLinksContract(name: string, getSubject: () => LinksSubject) {
  const upload = (links = getSubject().links, options = {}) =>
    links.upload(getSubject().moviePath, {
      signal: new AbortController().signal,
      onProgress() {},
      ...options,
    })

  describe(`the Links contract: ${name}`, () => {
    it('gives a live link for seven days, whose address does not hold the secret', async () => {
      const link = await upload()
      expect(link.id).toMatch(/^[0-9a-f]{32}$/)
      expect(link.url).toMatch(/^https?:\/\/.+\/m\/[0-9a-f]{32}$/)
      expect(link.url).not.toContain(link.id)
      expect((Date.parse(link.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(7, 1)
      expect(await getSubject().isLive(link)).toBe(true)
    })

    it('reports progress that rises to 1', async () => {
      const fractions: number[] = []
      await upload(undefined, { onProgress: (fraction: number) => fractions.push(fraction) })
      expect(fractions[0]).toBeLessThan(1)
      expect(fractions).toEqual([...fractions].sort((a, b) => a - b))
      expect(fractions.at(-1)).toBe(1)
    })

    it('removes only the upload that the id names, any number of times', async () => {
      const { links, isLive } = getSubject()
      const [removed, kept] = [await upload(), await upload()]
      await links.remove(removed.id)
      await links.remove(removed.id)
      expect([await isLive(removed), await isLive(kept)]).toEqual([false, true])
    })

    it('removes nothing for the public part of a link', async () => {
      const { links, isLive } = getSubject()
      const link = await upload()
      await links.remove(link.url.slice(-32))
      expect(await isLive(link)).toBe(true)
    })

    it.each(['before it starts', 'on its way'])('keeps no upload aborted %s', async (when) => {
      const { countHeld } = getSubject()
      const before = await countHeld()
      const controller = new AbortController()
      if (when === 'before it starts') controller.abort()
      const options = { signal: controller.signal, onProgress: () => controller.abort() }
      await expect(upload(undefined, options)).rejects.toThrow('cancelled')
      expect(await countHeld()).toBe(before)
    })

    it('lets the caller give up on a service that never answers', async () => {
      const signal = AbortSignal.timeout(50)
      await expect(upload(getSubject().silent, { signal })).rejects.toThrow('cancelled')
    })

    it('rejects when it is refused', async () => {
      await expect(upload(getSubject().refusing)).rejects.toThrow(/refused|no room/)
    })
  })
}
