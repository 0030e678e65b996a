// Tests run without what Hermes lacks, so that using it fails here and not on a phone.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'ListFormat',
  'DisplayNames',
]) {
  delete Intl[name]
}
delete Array.prototype.toSorted
delete Object.groupBy
delete Map.groupBy
delete globalThis.WebAssembly
delete globalThis.crypto
