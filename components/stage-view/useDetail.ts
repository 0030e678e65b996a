import { useState } from 'react'
import { useServices } from '@context/ServicesContext'
import type { System } from '@services/system'
import type { Detail } from '@stage/contents'
import { firstDetail } from './firstDetail'

const details = new WeakMap<System, Detail>()

function detailOn(system: System): Detail {
  const detail = details.get(system) ?? firstDetail()
  details.set(system, detail)
  return detail
}

/** Once one view has been slow, the later ones open light, so that no performance meets the change. */
export function useDetail(): { detail: Detail; lighten(): void } {
  const { system } = useServices()
  const [detail, setDetail] = useState(() => detailOn(system))
  return {
    detail,
    lighten() {
      details.set(system, 'light')
      setDetail('light')
    },
  }
}
