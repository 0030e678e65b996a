import type { Services } from '../services'
import { createBundledAssets } from './bundledAssets'
import { createFiles } from './files'
import { createMicrophone } from './microphone'
import { createRecords } from './records'
import { createSharing } from './sharing'
import { createSpeaker } from './speaker'
import { createSystem } from './system'

/** Every service that the device itself provides. An entry point adds the store and the links. */
export function createDeviceServices(): Omit<Services, 'billing' | 'links'> {
  const assets = createBundledAssets()
  const files = createFiles()
  return {
    assets,
    files,
    records: createRecords(),
    microphone: createMicrophone(),
    speaker: createSpeaker({ assets, files }),
    sharing: createSharing(files),
    system: createSystem(),
  }
}
