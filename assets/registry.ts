// Written by `npm run assets:registry`, because Metro bundles only what a literal names.
export const ASSET_MODULES: Readonly<Record<string, number>> = {}
