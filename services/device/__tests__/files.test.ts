import { FILES_CONTRACT } from '@test/contracts/files'
import { disk } from '@test/doubles/expoFileSystem'
import { createMemoryFiles } from '@test/stand-ins/memoryFiles'
import { createFiles } from '../files'

jest.mock('expo-file-system', () => jest.requireActual('@test/doubles/expoFileSystem'))

const CASES = Object.entries(FILES_CONTRACT)

describe('the stand-in', () => {
  it.each(CASES)('%s', (_, check) => {
    const files = createMemoryFiles()
    const reopen = () => createMemoryFiles(files.contents)
    return check({ files, reopen, fillDisk: () => files.setFreeBytes(100) })
  })
})

describe('a phone', () => {
  beforeEach(() => disk.reset())
  const fillDisk = () => void (disk.freeBytes = 100)

  it.each(CASES)('%s', (_, check) => check({ files: createFiles(), reopen: createFiles, fillDisk }))

  it('leaves no draft and no open handle after a failed write', async () => {
    fillDisk()
    await expect(createFiles().write('a/f', new Uint8Array(101))).rejects.toThrow()
    expect([disk.files.size, disk.openHandles]).toEqual([0, 0])
  })

  it('clears the drafts that a killed app left', async () => {
    await (await createFiles().openWriter('a/m.mp4')).write(new Uint8Array(9), 0)
    expect(disk.files.size).toBe(1)
    createFiles()
    expect(disk.files.size).toBe(0)
  })
})
