// three's CommonJS entry, which fiber loads on phones, calls this Node function as it starts.
process.emitWarning ??= () => {}

// Hermes lacks this, and no renderer can be made without it. three uses it only to forget what was
// collected without being disposed, which the stage never leaves, so it need not call back.
globalThis.FinalizationRegistry ??= class {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry'
  register(): void {}
  unregister(): boolean {
    return false
  }
}
