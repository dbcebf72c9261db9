:root {
  --top-inset: 44px;
  --bottom-inset: 24px;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has no permanent scroll bars, and the app draws its fields' focus state itself. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* On a phone, text is never wider than its parent and shrinks only when its style says so. */
:where([dir='auto']:not(input, textarea)) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* A multiline TextInput starts at one line and grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that SafeAreaProvider measures. */
body > [style*='safe-area-inset-top'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

/* Black over a light background and white over a dark one. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  backdrop-filter: grayscale(1) brightness(0.7) contrast(100) invert(1);
  pointer-events: none;
}

.status-bar {
  inset: 0 28px auto;
  height: var(--top-inset);
  mask:
    url('/status-bar-start.svg') left center no-repeat,
    url('/status-bar-end.svg') right center no-repeat;
}

.home-indicator {
  bottom: 7px;
  left: calc(50% - 64px);
  width: 128px;
  height: 5px;
  border-radius: 3px;
}
