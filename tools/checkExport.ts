import { execSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

const OUT = 'out/export'
const PLATFORMS = ['ios', 'android', 'web']
const UNSHIPPED = /^\/?(dev|test|tools)\/|^(?!.*node_modules).*__(tests|fixtures)__/
const THREE_D = /node_modules\/(three|@react-three)\/|^\/?stage\//

function sourcesOf(platform: string, bundle = /./): string[] {
  const folder = path.join(OUT, '_expo/static/js', platform)
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map') && bundle.test(file))
    .flatMap((file): string[] => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources)
}

function problemsIn(platform: string): string[] {
  const sources = sourcesOf(platform)
  return [
    ...sources.filter((source) => UNSHIPPED.test(source)).map((source) => `ships ${source}`),
    // These also prove that the patterns above still match how source maps name files.
    ...[/^\/?app\/createApp\.tsx$/, THREE_D]
      .filter((needed) => !sources.some((source) => needed.test(source)))
      .map((needed) => `lacks ${needed}`),
  ].map((problem) => `The ${platform} bundle ${problem}`)
}

execSync(`npm run export -- --source-maps --no-bytecode --no-minify --output-dir ${OUT}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
})
const problems = [
  ...PLATFORMS.flatMap(problemsIn),
  ...sourcesOf('web', /^(index|__common|__expo)/)
    .filter((source) => THREE_D.test(source))
    .map((source) => `Home loads ${source} in the browser`),
]
console.info(
  problems.join('\n') || `The exports for ${PLATFORMS.join(', ')} hold only the product.`
)
process.exitCode = problems.length > 0 ? 1 : 0
