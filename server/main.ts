import { runUntilSignal } from './runUntilSignal'
import { readSettings } from './settings'
import { startServer } from './startServer'

void runUntilSignal(() => startServer(readSettings(process.env), 'info'))
