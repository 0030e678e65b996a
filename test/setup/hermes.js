// Tests run without what Hermes lacks, so that using it fails here and not on a phone.
const LACKING = [
  [globalThis, 'Atomics FinalizationRegistry SharedArrayBuffer WebAssembly'],
  [globalThis, 'BroadcastChannel CompressionStream DecompressionStream MessageChannel crypto'],
  [
    Intl,
    'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
  ],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [ArrayBuffer.prototype, 'resize transfer'],
  [Object.getPrototypeOf(Float32Array.prototype), 'toReversed toSorted with'],
]

for (const [owner, names] of LACKING) {
  for (const name of names.split(' ')) delete owner[name]
}
