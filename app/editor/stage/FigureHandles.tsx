import Clock from 'lucide-react-native/icons/clock'
import Hand from 'lucide-react-native/icons/hand'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import Move from 'lucide-react-native/icons/move'
import MoveVertical from 'lucide-react-native/icons/move-vertical'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { MAX_SCALE, MIN_SCALE, SHIP_HEIGHT } from '@config/limits'
import type { Placement } from '@config/types/scene'
import { TAU } from '@modules/math/scalar'
import { freeMark, kindOf } from '@modules/scene/placementMarks'
import {
  changeMark,
  type MarkChange,
  putWeaponDown,
  removePlacement,
  weaponOf,
} from '@modules/scene/placements'
import { useEditor } from '../EditorContext'
import { useEdit } from '../useEdit'
import { lifting, moving, sizing, turning } from './figureDrags'
import { figureOutline } from './figureOutline'
import { Handle } from './Handle'
import { handlePlace, nextStop, type Seat } from './handlePlace'
import { Pinned } from './Pinned'
import { useStage } from './StageContext'

const SIZE_STOPS = [MIN_SCALE, 0.75, 1, 1.5, MAX_SCALE]
const HEIGHT_STOPS = [SHIP_HEIGHT.min, 2, SHIP_HEIGHT.usual, 4, SHIP_HEIGHT.max]

interface FigureHandlesProps {
  mark: Placement
}

/** Each can be dragged, or tapped to go one step. */
export function FigureHandles({ mark }: FigureHandlesProps): ReactElement {
  const { t } = useTranslation()
  const { scene, select } = useEditor()
  const { view, layout } = useStage()
  const edit = useEdit()
  const { id, startsOffstage } = mark
  const weapon = weaponOf(scene, id)

  function change(part: MarkChange): void {
    edit((before) => changeMark(before, id, part))
  }

  const seated = (seat: Seat, handle: ReactElement): ReactElement => (
    <Pinned
      locate={(drawn, marks) => {
        const outline = figureOutline(drawn, marks, id)
        return outline && handlePlace(outline, seat, layout)
      }}
    >
      {handle}
    </Pinned>
  )

  return (
    <>
      {seated(
        [-1, -1],
        <Handle
          label={t('common.delete')}
          icon={Trash}
          look="danger"
          silent
          onPress={() => edit((before) => removePlacement(before, id), 'remove')}
        />
      )}
      {seated(
        [1, -1],
        <Handle
          label={t('editor.handles.size')}
          icon={Maximize2}
          onPress={() => change({ scale: nextStop(SIZE_STOPS, mark.scale) })}
          onDrag={(origin) => sizing(mark, origin)}
        />
      )}
      {seated(
        [-1, 0],
        <Handle
          label={t('editor.handles.comesInLater')}
          caption={t('editor.handles.later')}
          role="switch"
          aria-checked={startsOffstage}
          icon={Clock}
          look={startsOffstage ? 'lit' : 'plain'}
          onPress={() => change({ startsOffstage: !startsOffstage })}
        />
      )}
      {kindOf(mark) === 'ship' &&
        seated(
          [1, 0],
          <Handle
            label={t('editor.handles.height')}
            icon={MoveVertical}
            onPress={() => change({ y: nextStop(HEIGHT_STOPS, mark.y) })}
            onDrag={(origin) => view && lifting(view, mark, origin)}
          />
        )}
      {weapon &&
        seated(
          [1, 0],
          <Handle
            label={t('editor.handles.putDown')}
            icon={Hand}
            silent
            onPress={() =>
              edit((before) => putWeaponDown(before, id), 'place') && select(weapon.id)
            }
          />
        )}
      {seated(
        [-1, 1],
        <Handle
          label={t('editor.handles.rotate')}
          icon={RotateCw}
          onPress={() => change({ rotY: mark.rotY - TAU / 8 })}
          onDrag={(origin) => turning(mark, origin)}
        />
      )}
      {seated(
        [1, 1],
        <Handle
          label={t('editor.handles.move')}
          icon={Move}
          onPress={() => change({ ...freeMark(scene, kindOf(mark)), y: mark.y })}
          onDrag={(origin) => view && moving(view, scene, mark, origin)}
        />
      )}
    </>
  )
}
