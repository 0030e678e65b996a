import { registerRootComponent } from 'expo'
import { createApp } from '@app/createApp'
import { createLinkClient } from '@server/client/createLinkClient'
import { createDeviceServices } from '@services/device/createDeviceServices'
import { createMemoryBilling } from './memoryBilling'

const device = createDeviceServices()
const linkServer = process.env.EXPO_PUBLIC_LINK_SERVER
const links = linkServer ? createLinkClient(linkServer, device.files) : null

// A browser test can ask for the app as it ships, with no store.
const billing = 'withoutStore' in globalThis ? null : createMemoryBilling()
// A console or a browser test steers the store through this.
Object.assign(globalThis, { billing })

registerRootComponent(createApp({ ...device, links, billing }))
