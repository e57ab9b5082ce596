.desk {
  --ground: #e9eef5;
  --card: #fff;
  --line: #d9e0ea;
  --text: #1e293b;
  --quiet: #526075;
  --accent: #0056b3;
  --height: min(844px, 100vh - 48px);
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: var(--ground);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

@media (prefers-color-scheme: dark) {
  .desk {
    --ground: #0b0d10;
    --card: #1b1f26;
    --line: #2e3540;
    --text: #e8ecf2;
    --quiet: #9fabbb;
    --accent: #66b2ff;
    color-scheme: dark;
  }
}

.desk iframe {
  flex: none;
  width: 390px;
  height: var(--height);
  border: 8px solid #2a303a;
  border-radius: 32px;
}
.desk aside {
  width: 380px;
  height: var(--height);
  overflow-y: auto;
  overflow-wrap: anywhere;
}
.desk h1 {
  margin: 0;
  font-size: 20px;
}
.desk h2 {
  display: flex;
  justify-content: space-between;
  margin: 16px 0 6px;
  font-size: 14px;
}
.desk :is(p, small) {
  display: block;
  margin: 0;
  color: var(--quiet);
  font-size: 13px;
  font-weight: 400;
}
.desk b {
  font-weight: 600;
}
.desk a {
  color: var(--accent);
  font-weight: 400;
}
.desk ul {
  margin: 0;
  padding: 0;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
}
.desk li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 8px 12px;
}
.desk li + li {
  border-top: 1px solid var(--line);
}
.desk pre {
  margin: 8px 0 0;
  font: inherit;
  white-space: pre-wrap;
}
.desk :is(button, summary) {
  cursor: pointer;
}
.desk button {
  flex: none;
  padding: 6px 14px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
}
.desk button:hover {
  background: var(--ground);
}
.desk button:disabled {
  opacity: 0.5;
}

@media (min-width: 1200px) {
  .desk aside {
    width: 704px;
  }
  .desk .columns {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 24px;
  }
}
