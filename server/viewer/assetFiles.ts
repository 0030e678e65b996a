import { readdirSync } from 'node:fs'
import path from 'node:path'

const FOLDER = path.join(__dirname, 'assets')

/** All that the pages load. Each is served under /assets by its file name. */
export const ASSET_FILES = [
  ...readdirSync(FOLDER).map((name) => path.join(FOLDER, name)),
  require.resolve('@expo-google-fonts/rubik/800ExtraBold_Italic/Rubik_800ExtraBold_Italic.ttf'),
  require.resolve('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf'),
]
