.system-dialog {
  box-sizing: border-box;
  width: min(300px, 100vw - 32px);
  padding: 20px;
  border: 0;
  border-radius: 20px;
  color-scheme: light dark;
  text-align: center;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-dialog h2 {
  margin: 0;
  font: 17px Inter-SemiBold;
}

.system-form {
  display: grid;
  gap: 10px;
  font: 14px Inter-Regular;
}

.system-form p {
  margin: 0 0 4px;
}

.system-form button,
.system-form input:not([type='range']) {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid rgb(128 128 128 / 40%);
  border-radius: 12px;
  font: 15px Inter-Medium;
}

.system-form button {
  background: transparent;
  color: inherit;
  cursor: pointer;
}

.system-form button[type='submit'] {
  border: 0;
  background: #0a60d0;
  color: white;
}

.shared-text {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.crop-preview {
  width: 100%;
  border-radius: 8px;
}

.qr-scanner {
  width: min(216px, 100% - 32px);
  margin: auto;
  padding: 10px;
  border-radius: 16px;
  background: #181a20;
  color: white;
  color-scheme: dark;
  text-align: center;
}
