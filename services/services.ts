import type { Billing } from './billing'
import type { BundledAssets } from './bundledAssets'
import type { Files } from './files'
import type { Links } from './links'
import type { Microphone } from './microphone'
import type { Records } from './records'
import type { Sharing } from './sharing'
import type { Speaker } from './speaker'
import type { System } from './system'

/** Everything outside the app. An entry point builds these and hands them to `createApp`. */
export interface Services {
  assets: BundledAssets
  files: Files
  records: Records
  microphone: Microphone
  speaker: Speaker
  sharing: Sharing
  system: System
  /** Null where there is no store. */
  billing: Billing | null
  /** Null where no link server is set. */
  links: Links | null
}
