@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  /* Unlike `hidden`, this cannot be scrolled towards the off-screen toast. */
  overflow: clip;
}

.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  max-width: 420px;
  margin: auto;
  padding: 12px 16px;
  border: 0;
  width: calc(100% - 16px);
  border-radius: 18px;
  background: #3a3a3c;
  box-shadow: 0 8px 24px #0006;
  color: #fff;
  font: 14px/20px system-ui, sans-serif;
  text-align: left;
  white-space: pre-line;
  cursor: pointer;
}

.system-banner::first-line {
  font-weight: 700;
}
