import { RenderError } from '@modules/rendering/protocol'
import { openBridge } from './bridge'
import { makeMovie } from './makeMovie'

openBridge((job, bridge) =>
  makeMovie(job, bridge).catch((error: unknown) =>
    bridge.send({
      type: 'failure',
      failure: error instanceof RenderError ? error.failure : 'unknown',
      detail: String(error),
    })
  )
)
