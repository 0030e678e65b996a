import type { Locale } from '@config/types/locale'
import { type Notice, VIEWER_STRINGS } from './strings'

export interface PageContext {
  locale: Locale
  /** The path of the server's public address: empty, or such as `/links`. */
  root: string
}

function timeLeft(locale: Locale, expiresAt: Date): string {
  const words = new Intl.RelativeTimeFormat(locale)
  const minutes = Math.max(1, Math.round((expiresAt.getTime() - Date.now()) / 60_000))
  if (minutes < 60) return words.format(minutes, 'minute')
  const hours = Math.round(minutes / 60)
  return hours < 48 ? words.format(hours, 'hour') : words.format(Math.round(hours / 24), 'day')
}

/** No text that a visitor or an uploader wrote reaches a page, so nothing needs escaping. */
function page({ locale, root }: PageContext, heading: string, content: string): string {
  const { name, about } = VIEWER_STRINGS[locale]
  return `<!doctype html>
<html lang="${locale}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#2A1A85">
  <meta property="og:title" content="${heading}">
  <meta property="og:description" content="${about}">
  <title>${heading} · ${name}</title>
  <link rel="icon" href="${root}/assets/planet.svg">
  <link rel="stylesheet" href="${root}/assets/viewer.css">
</head>
<body>
  <header><img src="${root}/assets/planet.svg" alt="" width="44" height="44">${name}</header>
  <main>${content}</main>
  <footer>${about}</footer>
</body>
</html>`
}

export function moviePage(context: PageContext, slug: string, expiresAt: Date): string {
  const { locale, root } = context
  const { heading, expires, save, privacy } = VIEWER_STRINGS[locale]
  const video = `${root}/m/${slug}/scenonaut.mp4`
  const date = expiresAt.toLocaleString(locale, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: 'UTC',
  })
  // Safari on iOS shows a first frame only when the address names a time.
  return page(
    context,
    heading,
    `<h1 id="heading">${heading}</h1>
    <video src="${video}#t=0.001" controls playsinline preload="metadata" aria-labelledby="heading"></video>
    <div class="panel details">
      <p>
        <strong>${expires(timeLeft(locale, expiresAt))}</strong>
        <time datetime="${expiresAt.toISOString()}">${date} UTC</time>
      </p>
      <a class="button" href="${video}" download>${save}</a>
      <p class="privacy">${privacy}</p>
    </div>`
  )
}

export function noticePage(context: PageContext, notice: Notice): string {
  const { heading, body } = VIEWER_STRINGS[context.locale][notice]
  return page(
    context,
    heading,
    `<div class="panel notice">
      <img src="${context.root}/assets/rocket.svg" alt="" width="240" height="180">
      <h1>${heading}</h1>
      <p>${body}</p>
    </div>`
  )
}
