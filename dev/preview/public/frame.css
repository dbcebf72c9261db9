:root {
  --surface: light-dark(#ffffff, #151c2c);
  --border: light-dark(#e2e8f0, #273246);
  --text-muted: light-dark(#5b6b82, #9aa8bd);
  --primary: light-dark(#b23a06, #ff8a4c);
}

body {
  display: flex;
  flex-wrap: wrap;
  gap: 24px 56px;
  align-items: flex-start;
  justify-content: center;
  margin: 0;
  padding: 16px;
  background: light-dark(#eef1f6, #070b16);
  color: light-dark(#0f172a, #f1f5f9);
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

#phone {
  width: 390px;
  height: clamp(560px, 100vh - 52px, 844px);
  border: 10px solid #1f2839;
  border-radius: 48px;
  box-shadow: 0 24px 60px #0f172a40;
}

/* In a narrower window the lists are below the phone, which would cover them. */
@media (width >= 960px) {
  #phone {
    position: sticky;
    top: 16px;
  }
}

aside {
  width: 400px;
  max-width: 100%;
}
header {
  display: flex;
  gap: 12px;
  align-items: center;
  margin-top: 16px;
}
h1 {
  margin: 0;
  font: 24px/30px Inter-ExtraBold;
}
h2 {
  margin: 24px 0 8px;
  font: 16px/22px Inter-Bold;
}
strong {
  font: 15px/21px Inter-SemiBold;
}
p,
li span {
  color: var(--text-muted);
}
#api-error {
  color: light-dark(#b91c1c, #ff9b9b);
}
.controls {
  display: flex;
  gap: 24px;
}
ul {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 0;
  list-style: none;
}
ul:empty::before {
  content: attr(data-empty-text);
  color: var(--text-muted);
}

select,
button,
.code {
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

select {
  margin-left: 6px;
}
button {
  display: grid;
  width: 100%;
  text-align: left;
  cursor: pointer;
}
button:hover {
  border-color: var(--primary);
}
.code {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.code strong {
  color: var(--primary);
  font-size: 18px;
  letter-spacing: 2px;
  user-select: all;
}
