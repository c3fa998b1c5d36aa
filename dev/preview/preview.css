.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-width: 0;
  background: #e4e4ea;
}
.preview-phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100% - 32px);
  overflow: clip;
  border-radius: 44px;
  box-shadow: 0 0 0 8px #15171f;
}
.preview-notch,
.preview-home-indicator {
  position: absolute;
  left: 50%;
  z-index: 1;
  transform: translateX(-50%);
  border-radius: 20px;
  pointer-events: none;
}
.preview-notch {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #000;
}
.preview-home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #fff;
  mix-blend-mode: difference;
}

.preview-sidebar {
  display: grid;
  gap: 12px;
  width: 300px;
  max-height: 100%;
  overflow-y: auto;
}
.preview-panel {
  display: grid;
  gap: 6px;
  padding: 16px;
  border-radius: 20px;
  background: #fff;
  color: #0f172a;
  font:
    13px Inter_400Regular,
    sans-serif;
}
.preview-panel h2 {
  margin: 0 0 2px;
  font:
    15px Inter_700Bold,
    sans-serif;
}
.preview-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 26px;
}
.preview-panel form {
  display: flex;
  gap: 6px;
}
.preview-panel button,
.preview-panel input[type='text'] {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  font: inherit;
  text-align: left;
}
.preview-panel button {
  background: #eef0ff;
  color: #4338ca;
  cursor: pointer;
}
.preview-panel input[type='text'] {
  flex: 1;
  min-width: 0;
  background: #f1f1f5;
}
.preview-toggle {
  display: none;
}

.preview-dialog {
  position: fixed;
  inset: 16px;
  z-index: 3;
  max-width: 640px;
  margin: auto;
  grid-template-rows: auto 1fr;
  box-shadow: 0 0 0 100vmax #0008;
}
.preview-dialog iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

@media (max-width: 760px) {
  .preview-phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
  .preview-toggle {
    position: fixed;
    top: 10px;
    z-index: 2;
    display: block;
    width: 112px;
    height: 30px;
    border: 0;
    background: none;
    color: #fff;
  }
  .preview-sidebar {
    position: fixed;
    top: 112px;
    z-index: 2;
    max-height: calc(100% - 128px);
    filter: drop-shadow(0 4px 16px #0006);
  }
  .preview-sidebar[data-open='false'] .preview-collapsible {
    display: none;
  }
}
