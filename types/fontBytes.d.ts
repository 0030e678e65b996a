/** The renderer imports its fonts `with { type: 'bytes' }`, which puts them into its page. */
declare module '*.ttf' {
  const bytes: Uint8Array<ArrayBuffer>
  export default bytes
}
