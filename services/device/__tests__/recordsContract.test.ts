import { RECORDS_CONTRACT } from '@test/contracts/records'
import { createMemoryRecords } from '@test/stand-ins/memoryRecords'
import { createRecords } from '../records'

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('@test/doubles/androidAsyncStorage').androidAsyncStorage
)

const inMemory = createMemoryRecords()

describe.each([
  ['the stand-in', () => inMemory],
  ['a phone', createRecords],
])('%s', (_, open) => {
  it.each(Object.entries(RECORDS_CONTRACT))('%s', (_title, check) => check(open))
})
