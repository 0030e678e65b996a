import { runUntilSignal } from '@server/runUntilSignal'
import { startLinkServer } from './startLinkServer'

void runUntilSignal(() => startLinkServer())
