.workspace {
  display: flex;
  flex: 1;
  justify-content: center;
  overflow: hidden;
  background: #e5e7eb;
}
.phone {
  position: relative;
  flex: none;
  overflow: clip;
  background: black;
  user-select: none;
}

/* Sheets are fixed to a window-high box. The transform makes this that box, with its bottom at the phone's. */
.phone-viewport {
  position: absolute;
  bottom: 0;
  width: 100%;
  height: 100vh;
  transform: translateZ(0);
}
.phone-screen {
  position: absolute;
  bottom: 0;
  display: flex;
  flex-direction: column;
}

.panel {
  position: fixed;
  inset: 0 0 0 auto;
  width: 320px;
  background: white;
  color: #111827;
  font:
    13px Inter_400Regular,
    sans-serif;
  accent-color: #047857;
}
.panel-content {
  box-sizing: border-box;
  height: 100%;
  padding: 4px 16px 16px;
  overflow-y: auto;
}
.panel-handle {
  position: absolute;
  top: 33%;
  right: 100%;
  width: 10px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #6b728099;
  cursor: pointer;
}
.panel h2 {
  margin: 16px 0 4px;
  color: #6b7280;
  font:
    11px Inter_600SemiBold,
    sans-serif;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;
}
.panel label > :is(select, input:not([type='checkbox'])) {
  box-sizing: border-box;
  width: 160px;
  font: inherit;
}
.panel :is(select, .panel-button, input[type='number']) {
  padding: 4px 8px;
  border: 1px solid #d1d5db;
  border-radius: 6px;
  background: #f9fafb;
  font: inherit;
}
.panel-button {
  margin: 4px 6px 0 0;
  cursor: pointer;
}

@media (width >= 600px) {
  .phone {
    margin-top: 12px;
    border-radius: 40px;
    box-shadow: 0 0 0 5px #111827;
  }
}

@media (width < 1080px) {
  .panel[data-open='false'] {
    right: -320px;
  }
  .panel[data-open='false'] .panel-content {
    display: none;
  }
}

@media (width >= 1080px) {
  .panel-handle {
    display: none;
  }
}

.camera-preview canvas {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
