import { runUntilSignal } from '@server/runUntilSignal'
import { startLinkServer } from './startLinkServer'

runUntilSignal(() => startLinkServer())
