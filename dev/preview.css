/* A phone has no scroll bars, scroll anchoring or focus ring around the field being typed in. */
* {
  scrollbar-width: none;
  overflow-anchor: none;
}
input:focus,
textarea:focus {
  outline: none;
}
/* A covered screen keeps its layout on a phone. Without one, FlashList renders every row. */
.phone div[style='display: none;'] {
  display: flex !important;
  visibility: hidden;
}
.phone div[style='display: none;'] * {
  visibility: hidden !important;
}
/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* In the position of Apple's and Google's logos, so that a card which would cover them covers it. */
.map-attribution {
  position: absolute;
  margin: 6px 12px;
  font:
    9px/12px system-ui,
    sans-serif;
  pointer-events: none;
}

.preview {
  display: flex;
  flex: 1;
  min-width: 0;
}
.phone {
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: hidden;
}
.panel {
  display: none;
}

@media (min-width: 800px) {
  :root {
    --frame-height: min(844px, 100% - 32px);
  }
  .preview {
    background: #d9dde4;
  }
  /* A sheet renders into its own child of <body>, which needs the phone's frame too. */
  .phone,
  body > div:has([aria-modal]) {
    position: fixed;
    inset: 0 auto 0 calc(50% - 376px);
    width: 390px;
    height: var(--frame-height);
    margin: auto;
    border-radius: 32px;
    contain: paint;
  }
  .phone {
    box-shadow: 0 12px 48px rgb(9 17 28 / 25%);
  }
  .panel {
    position: fixed;
    inset: 0 calc(50% - 376px) 0 auto;
    display: grid;
    align-content: start;
    gap: 12px;
    width: 330px;
    height: var(--frame-height);
    margin: auto;
    overflow: auto;
  }
}
