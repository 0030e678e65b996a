import { selectOwnedPackIds } from '@state/selectors'
import { useAppSelector } from './useStore'

/** Items of packs, each with whether it is locked, and those that can be used first. */
export function useLockedLast<Item extends { packId: string }>(
  items: readonly Item[]
): { item: Item; isLocked: boolean }[] {
  const ownedPackIds = useAppSelector(selectOwnedPackIds)
  return items
    .map((item) => ({ item, isLocked: !ownedPackIds.includes(item.packId) }))
    .sort((one, other) => Number(one.isLocked) - Number(other.isLocked))
}
