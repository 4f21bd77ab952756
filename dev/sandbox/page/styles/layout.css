body {
  background: var(--backdrop);
}

.sandbox {
  display: grid;
  grid-template-columns: minmax(300px, 400px) auto minmax(300px, 400px);
  justify-content: center;
  gap: clamp(16px, 3vw, 48px);
  padding: 0 24px;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100dvh;
  padding: 24px 0;
  overflow-y: auto;
  scrollbar-width: thin;
}

.column > * {
  flex: none;
}

main {
  align-self: center;
}

.phone {
  position: relative;
  width: 410px;
  height: min(864px, 100dvh - 32px);
  padding: 10px;
  border-radius: 40px;
  background: var(--bezel);
  box-shadow: 0 24px 48px -16px rgb(0 0 0 / 35%);
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 30px;
  background: var(--surface);
}

.phone p {
  position: absolute;
  inset: 50% 32px auto;
  text-align: center;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 8px;
}

.links {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  padding: 4px 16px;
  font-size: 13px;
}

.banner {
  color-scheme: dark;
  padding: 20px 16px 16px;
  border-radius: 16px;
  background:
    radial-gradient(
      circle at calc(100% - 20px) 4px,
      var(--accent) 56px,
      transparent 57px
    ),
    var(--dark-gradient);
  color: var(--text);
}

.banner h2 {
  font-size: 20px;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.banner select {
  margin-top: 12px;
}

.panel {
  border-radius: 16px;
  background: var(--surface);
}

.panel > summary {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 16px;
  border-radius: 16px;
  font-size: 15px;
  outline-offset: -2px;
  cursor: pointer;
}

.panel > summary > :last-child {
  color: var(--muted);
  transition: rotate 200ms;
}

.panel[open] > summary > :last-child {
  rotate: 180deg;
}

.panel > .stack {
  margin-top: -4px;
  padding: 0 16px 16px;
}

/* The margin and padding leave room for focus outlines. */
.rows.inbox {
  max-height: 200px;
  margin: -4px;
  padding: 4px;
  overflow-y: auto;
  scrollbar-width: thin;
}

/* Several buttons would leave no room for the payee's name. */
.payout:has(button + button) {
  flex-wrap: wrap;
}

.payout:has(button + button) > .grow {
  flex-basis: 100%;
}

.rows.inbox:has([aria-expanded='true']) {
  max-height: 560px;
}

.message iframe {
  height: 360px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
}

@media (width < 1120px) {
  .sandbox {
    grid-template-columns: minmax(0, 440px) auto;
    row-gap: 0;
  }

  .column {
    grid-column: 1;
    height: auto;
  }

  main {
    position: sticky;
    top: 16px;
    grid-area: 1 / 2 / 3;
    align-self: start;
  }
}

@media (width < 780px) {
  .sandbox {
    grid-template-columns: minmax(0, 410px);
    padding: 0 8px;
  }

  main {
    position: static;
    grid-area: auto;
  }

  .phone {
    width: 100%;
  }
}
