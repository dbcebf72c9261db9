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

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 28px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--top-inset);
}

.status-bar::before {
  content: '9:41';
  font: 15px Inter-SemiBold;
}

/* The signal, Wi-Fi and battery icons. */
.status-bar::after {
  content: '\F08BE\F0928\F0079';
  font: 16px MaterialDesignIcons;
  letter-spacing: 3px;
}

.home-indicator {
  bottom: 7px;
  left: calc(50% - 64px);
  width: 128px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}
