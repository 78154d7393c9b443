.panel {
  color: #0e1a2b;
  font:
    14px/20px Inter_500Medium,
    sans-serif;
}
.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
}
.panel h1 {
  margin: 0;
  font:
    24px/26px BarlowSemiCondensed_600SemiBold,
    sans-serif;
}
.panel section {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}
.panel h2 {
  margin: 0;
  color: #566477;
  font:
    12px/16px Inter_600SemiBold,
    sans-serif;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}
.panel small {
  display: block;
  color: #4a586b;
  font:
    12px/17px Inter_400Regular,
    sans-serif;
}
.panel [role='alert'] {
  color: #be2b23;
}
.panel .row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  overflow-wrap: anywhere;
}
.panel button,
.panel select {
  flex-shrink: 0;
  height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: #e9edf2;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel select {
  width: 156px;
  border-right: 8px solid transparent;
}
.panel button:hover {
  background: #dde2ea;
}
.panel button:disabled {
  opacity: 0.45;
  cursor: default;
}
.panel button[aria-pressed='true'] {
  background: #ffc629;
}
.panel summary {
  cursor: pointer;
}
.panel iframe {
  width: 100%;
  height: 320px;
  border: 0;
}
