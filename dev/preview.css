/* A phone shows neither scroll bars nor a focus ring around the field being typed in. */
.phone * {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}

.preview {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 32px;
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
  .preview {
    background: #d9dde4;
  }
  .phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 32px;
    box-shadow: 0 12px 48px rgb(9 17 28 / 25%);
  }
  .panel {
    display: block;
    width: 320px;
    max-height: min(844px, 100% - 32px);
    overflow: auto;
    color: #0e1a2b;
    font:
      14px/20px Inter_400Regular,
      sans-serif;
  }
}

.panel section {
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}
.panel h2 {
  margin: 0 0 8px;
  color: #566477;
  font:
    12px/16px Inter_600SemiBold,
    sans-serif;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}
.panel p {
  margin: 6px 0;
}
.panel small {
  display: block;
  color: #566477;
}
.panel button,
.panel select,
.panel ::file-selector-button {
  margin: 3px 6px 3px 0;
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #e9edf2;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
