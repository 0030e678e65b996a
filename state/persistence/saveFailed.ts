import { StorageFullError } from '@services/files'
import { noticeShown } from '../slices/noticeSlice'

export function saveFailed(error: unknown): ReturnType<typeof noticeShown> {
  return noticeShown({ key: error instanceof StorageFullError ? 'storage.full' : 'storage.failed' })
}
