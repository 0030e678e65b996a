/** What "Give me an idea" offers. The words are in the locales, under `titleIdeas`. */
export const CRAWL_IDEAS = [
  'stolen-star',
  'last-pancake',
  'runaway-moon',
  'wrong-button',
  'long-monday',
  'whispering-comet',
  'secret-birthday',
  'giant-egg',
  'one-landing',
  'missing-shadows',
  'best-enemies',
  'great-hiccup',
] as const

export const CREDIT_IDEAS = [
  'director',
  'voices',
  'snacks',
  'noises',
  'stunts',
  'stars',
  'naps',
  'costumes',
  'gravity',
  'thanks',
] as const
