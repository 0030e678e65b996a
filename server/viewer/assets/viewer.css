@font-face {
  font-family: Rubik;
  font-style: italic;
  font-weight: 800;
  font-display: swap;
  src: url('Rubik_800ExtraBold_Italic.ttf');
}
@font-face {
  font-family: Nunito;
  font-weight: 700;
  font-display: swap;
  src: url('Nunito_700Bold.ttf');
}

:root {
  --panel: #161d5ceb;
  --soft: #c8d1fa;
  --brass: #ffd25e;
  --sky: #4dbbff;
  --display: Rubik, system-ui, sans-serif;
  color-scheme: dark;
  background: #0a0e2a;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  justify-items: center;
  gap: 12px;
  min-height: 100dvh;
  padding: 12px;
  background:
    url('horizon.svg') bottom / max(100%, 900px) auto no-repeat,
    url('stars.svg') top,
    radial-gradient(120% 45% at 50% 100%, #b0408f99, transparent),
    linear-gradient(#2a1a85, #141456);
  color: white;
  font:
    700 1rem/1.375 Nunito,
    system-ui,
    sans-serif;
  text-align: center;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--brass);
  font: italic 800 1.375rem/1.2 var(--display);
}

main {
  display: grid;
  align-content: center;
  gap: 16px;
  /* As wide as lets the whole page fit the window's height. */
  width: min(100%, clamp(560px, (100dvh - 340px) * 16 / 9, 1280px));
}

h1 {
  font: italic 800 clamp(1.75rem, 4vw, 2.25rem) / 1.15 var(--display);
  text-shadow: 0 3px 0 #0a0e2a80;
  text-wrap: balance;
}

video {
  box-sizing: content-box;
  width: calc(100% - 4px);
  aspect-ratio: 16 / 9;
  border: 2px solid var(--brass);
  border-radius: 24px;
  background: black;
  box-shadow: 0 4px 24px #ffbe3366;
}

footer {
  padding: 4px 12px;
  color: var(--soft);
  font-size: 0.875rem;
  text-wrap: balance;
}

:focus-visible {
  outline: 3px solid white;
  outline-offset: 3px;
}

.panel {
  padding: 16px 24px;
  border: 2px solid var(--sky);
  border-radius: 24px;
  background: var(--panel);
  box-shadow: 0 4px 16px #4dbbff66;
  color: var(--soft);
}

.details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  text-align: start;
}

.details > :first-child {
  flex: 99 1 14rem;
}

.details strong {
  display: block;
  color: var(--brass);
  font: italic 800 1.125rem/1.3 var(--display);
}

.privacy {
  flex-basis: 100%;
  font-size: 0.875rem;
}

.button {
  flex: 1 1 auto;
  padding: 14px 24px;
  border: 2px solid #ffa3b0;
  border-radius: 20px;
  background: linear-gradient(#db1f48, #a50e32);
  box-shadow: 0 4px 0 #650820;
  color: white;
  font: italic 800 1.125rem/1.25 var(--display);
  text-align: center;
  text-decoration: none;
}

.button:active {
  translate: 0 3px;
  box-shadow: 0 1px 0 #650820;
}

.notice {
  display: grid;
  justify-items: center;
  justify-self: center;
  gap: 16px;
  max-width: 560px;
  padding-block: 24px 32px;
}

.notice h1 {
  color: white;
}

/* A phone on its side: the picture left, the words right. */
@media (orientation: landscape) and (max-height: 500px) {
  main:has(video) {
    grid-template-columns: 3fr 2fr;
    align-items: center;
    gap: 8px 16px;
    width: 100%;
  }
  video {
    grid-area: 1 / 1 / 3;
  }
  h1 {
    font-size: 1.375rem;
  }
  .details {
    gap: 12px;
    padding: 12px 16px;
  }
  .notice img {
    width: 120px;
    height: 90px;
  }
}
