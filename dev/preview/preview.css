input:focus,
textarea:focus {
  outline: none;
}

/* The thumb of react-native-web's Switch precedes its input. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* On a phone a covered screen keeps its size; the web navigator would collapse it to 0 × 0. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The stacking context keeps Leaflet's z-indexes below the app's controls. */
.map.leaflet-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: #d9dee3;
  outline: none;
}

/* Opaque tiles overlap slightly, which hides their seams at a fractional zoom. */
.leaflet-layer[style*='z-index: 0'] img.leaflet-tile {
  width: 256.5px !important;
  height: 256.5px !important;
  mix-blend-mode: normal;
}

.map-marker {
  display: flex;
  width: max-content;
  transform: translate(-50%, -50%);
}

.pdf-view {
  flex: 1 1 0;
  overflow-y: auto;
  scrollbar-width: none;
}

.pdf-view canvas {
  display: block;
  width: 100%;
  margin-bottom: 10px;
}

.date-picker {
  margin: 8px 0;
  padding: 12px;
  border: 1px solid #cbd5e1;
  border-radius: 12px;
  font:
    16px system-ui,
    sans-serif;
}

.desktop {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 24px 56px;
  align-items: center;
  justify-content: center;
  overflow: auto;
  padding: 12px;
  background: #dfe5ee;
  color: #0f172a;
  font:
    15px/1.6 system-ui,
    sans-serif;
}

.desktop iframe {
  width: 390px;
  height: clamp(640px, 100vh - 44px, 844px);
  border: 10px solid #0c1829;
  border-radius: 48px;
}

.desktop aside {
  width: 320px;
}

.desktop h2 {
  margin: 24px 0 4px;
  font-size: 15px;
}

.desktop a {
  display: inline-block;
  margin-right: 12px;
  color: #115e59;
}
