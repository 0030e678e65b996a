import label from '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf' with { type: 'bytes' }
import display from '@expo-google-fonts/rubik/800ExtraBold_Italic/Rubik_800ExtraBold_Italic.ttf' with { type: 'bytes' }
import type { Lettering, TitleFont } from '@modules/titles/lettering'

const FONT_FILES: Record<TitleFont, Uint8Array<ArrayBuffer>> = { display, label }

export async function loadFonts(): Promise<void> {
  for (const [name, bytes] of Object.entries(FONT_FILES)) {
    document.fonts.add(await new FontFace(name, bytes).load())
  }
}

export function cssFont({ font, size }: Lettering): string {
  return `${size}px "${font}", sans-serif`
}
