import { registerRootComponent } from 'expo'
import { createApp } from '@app/createApp'
import { createLinkClient } from '@server/client/createLinkClient'
import { createDeviceServices } from '@services/device/createDeviceServices'

const device = createDeviceServices()
const linkServer = process.env.EXPO_PUBLIC_LINK_SERVER
const links = linkServer ? createLinkClient(linkServer, device.files) : null

registerRootComponent(createApp({ ...device, links, billing: null }))
