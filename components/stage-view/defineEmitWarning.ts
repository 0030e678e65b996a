// three's CommonJS entry, which fiber loads on phones, calls this Node function as it starts.
process.emitWarning ??= () => {}
