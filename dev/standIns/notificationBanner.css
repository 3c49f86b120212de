.notification-banner {
  position: fixed;
  z-index: 10000;
  top: calc(env(safe-area-inset-top) + 8px);
  right: 8px;
  left: 8px;
  display: grid;
  gap: 2px;
  width: min(100% - 16px, 400px);
  margin: auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 22px;
  background: rgb(245 245 247 / 98%);
  box-shadow: 0 8px 28px rgb(0 0 0 / 28%);
  color: #111;
  font:
    14px/1.35 system-ui,
    sans-serif;
  text-align: left;
  white-space: pre-line;
  cursor: pointer;
}

.notification-banner small {
  color: #555;
}
