/** The renderer page's build puts such a file's bytes into the page. */
declare module '*.ttf?bytes' {
  const bytes: Uint8Array<ArrayBuffer>
  export default bytes
}
