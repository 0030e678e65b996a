import { useState } from 'react'
import { useServices } from '@context/ServicesContext'
import type { System } from '@services/system'
import type { Detail } from '@stage/contents'

const slowSystems = new WeakSet<System>()

/** Once one view has been slow, the later ones open light, so that no performance meets the change. */
export function useDetail(): { detail: Detail; lighten(): void } {
  const { system } = useServices()
  const [detail, setDetail] = useState<Detail>(slowSystems.has(system) ? 'light' : 'full')
  return {
    detail,
    lighten() {
      slowSystems.add(system)
      setDetail('light')
    },
  }
}
