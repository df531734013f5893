.list h1 {
  font: var(--font-title);
}
.list header {
  padding-bottom: 6px;
}
.search {
  display: flex;
  gap: 8px;
  padding-bottom: 6px;
}
.search form {
  flex: 1;
  display: flex;
  align-items: center;
  padding-left: 14px;
  border: 1px solid var(--line);
  border-radius: var(--radius-field);
  background: var(--card);
  color: var(--muted);
}
.search form:focus-within {
  border-color: var(--primary);
  box-shadow: 0 0 0 1px var(--primary);
}
input {
  flex: 1;
  align-self: stretch;
  padding: 12px 14px 12px 8px;
  line-height: normal;
  outline: 0;
  color: var(--text);
}
input::placeholder {
  color: var(--muted);
}
.tiles {
  gap: max(2px, 1rem - 14px);
  padding: 2px calc(var(--edge) - 4px);
}
.tiles button {
  display: flex;
  flex-direction: column;
  align-items: center;
  font: var(--font-caption);
  font-weight: 600;
}
.tiles span {
  display: grid;
  place-items: center;
  width: 56px;
  height: 52px;
  margin: 4px;
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: var(--shadow);
  content-visibility: auto;
}
.tiles img {
  width: 36px;
  height: 36px;
}
.tiles :first-child {
  color: var(--primary);
}
.tiles > :first-child span {
  outline: 2px solid;
  outline-offset: 2px;
}
.totals {
  display: flex;
  align-items: center;
  flex-wrap: wrap;
  gap: 8px;
  margin: -2px 0 -6px;
}
.button.small.plain {
  padding-inline: 4px;
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, var(--narrowest, max(150px, 7.97rem))), 1fr));
  gap: var(--gap);
  padding: 4px 0 88px;
}
[data-ad-layout="list"] .grid {
  --narrowest: max(420px, 22.31rem);
}
.empty {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  max-width: 400px;
  margin: 4px auto;
  padding: 40px 16px;
  text-align: center;
}
.empty .symbol {
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
}
.empty .symbol i {
  font-size: 36px;
}
.empty h2 {
  font: var(--font-heading);
}
.empty p {
  color: var(--muted);
}
