import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

const SOURCES = path.join(__dirname, '../../node_modules/expo-gl/common')

const source = readdirSync(SOURCES)
  .filter((file) => /^EXWebGLMethods.*\.(cpp|def)$/.test(file))
  .map((file) => readFileSync(path.join(SOURCES, file), 'utf8'))
  .join('\n')

const namesIn = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, name]) => name)

const unimplemented = namesIn(source, /^UNIMPL_NATIVE_METHOD\((\w+)/gm)
const [refusedCases] = source.match(/(case GL_\w+:\s*)+throw [^;]*getParameter\(\)/)!

/** What expo-gl can do on a phone, read from the installed package's C++. */
export const EXPO_GL = {
  methods: namesIn(source, /^NATIVE_(?:WEBGL2_)?METHOD\((\w+)/gm).filter(
    (name) => !unimplemented.includes(name)
  ),
  /** `getParameter` throws on these. */
  refusedParameters: namesIn(refusedCases, /GL_(\w+)/g),
}
