html {
  color-scheme: light dark;
  background: var(--color-background);
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  color: var(--color-text-primary);
  font-family: PretendardStd-Medium, sans-serif;
}

#root:empty::after {
  content: 'Loading the preview…';
  margin: auto;
  color: var(--color-text-secondary);
}

/* Phones draw neither scroll bars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

.map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--color-surface-muted);
}

/* Leaflet's additive blending draws bright seams between tiles at a fractional zoom. */
.map.leaflet-container img.leaflet-tile {
  mix-blend-mode: normal;
}

.map-marker {
  display: block;
}

.sign-in-frame {
  flex: 1;
  width: 100%;
}

/* Black over a light screen and white over a dark one. */
.status-bar,
.home-indicator {
  position: fixed;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  mask-image: url(status/time.svg), url(status/signal.svg);
  mask-position:
    left 34px top 50%,
    right 26px top 50%;
  mask-repeat: no-repeat;
}

.status-bar[data-airplane-mode='true'] {
  mask-image: url(status/time.svg), url(status/airplane.svg);
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
}

.system-banner {
  position: fixed;
  inset: 50px 10px auto;
  display: grid;
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--color-surface-muted);
  box-shadow: 0 6px 24px #0004;
  font-size: 14px;
  text-align: left;
  overflow-wrap: anywhere;
}

.system-banner:disabled {
  pointer-events: none;
}

.system-banner::before {
  content: attr(data-title);
  font-family: PretendardStd-Bold;
}

.system-banner::after {
  content: attr(data-body);
}

.system-dialog {
  position: fixed;
  inset: 0;
  display: grid;
  align-content: end;
  gap: 8px;
  padding: 10px 10px 34px;
  background: var(--color-scrim);
  text-align: center;
}

.system-dialog > div {
  display: grid;
  border-radius: 14px;
  background: var(--color-surface);
}

.system-dialog h2 {
  padding: 12px;
  color: var(--color-text-secondary);
  font-size: 13px;
}

.system-dialog :is(button, label) {
  position: relative;
  padding: 16px;
  color: var(--color-primary);
  font-size: 17px;
}

.system-dialog :is(button, label):not(:first-child) {
  border-top: 1px solid var(--color-border);
}

.system-dialog input {
  position: absolute;
  inset: 0;
  opacity: 0;
}
