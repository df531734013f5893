/* From the width at which the app's tabs become a rail. */
.frame {
  flex-direction: row-reverse;
}
.column {
  --edge: calc(2 * var(--gutter));
}
.frame header.column {
  box-shadow: none;
  position: static;
  padding-block: 24px var(--gap);
}
.frame nav {
  display: block;
  width: var(--rail);
  padding: 24px var(--gutter);
  border-radius: 0;
  border-right: 1px solid var(--line);
  box-shadow: none;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 24px;
  color: var(--primary);
  font: var(--font-heading);
}
.brand i {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--headerDisc);
  color: var(--onHeaderDisc);
  font-size: 21px;
}
nav a:not(.button) {
  flex-direction: row;
  gap: var(--gap);
  min-height: 48px;
  padding: 0 14px;
  border-radius: var(--radius-card);
  font: var(--font-body);
  font-weight: 600;
}
nav a:not(.button) i {
  font-size: 22px;
  translate: none;
}
nav a:not(.button)::after {
  content: none;
}
nav a[aria-current] {
  background: var(--tint);
}
nav .button {
  position: static;
  margin-top: 20px;
  border-radius: var(--radius-field);
}
.notice {
  align-items: center;
}
.grid {
  --narrowest: max(220px, 11.69rem);
}

.sides {
  display: flex;
  align-items: flex-start;
  gap: 32px;
}
.lead,
.aside {
  flex: 1;
  display: flex;
  flex-direction: column;
  gap: var(--gutter);
}
.below > .block {
  order: 0 !important;
}
.block:has(> .actions) {
  position: static;
  padding: 0;
  border: 0;
  background: none;
}
main:has(.actions) {
  margin: 0;
}
.ad article {
  max-width: calc(var(--width-wide) + 2 * var(--edge));
  padding-top: 4px;
}
.ad .sides {
  flex-direction: row-reverse;
}
.ad .aside {
  flex: 1.3;
  gap: 24px;
}
.hero {
  height: auto;
  aspect-ratio: 2.2;
  margin: 0;
  border-radius: var(--radius-sheet);
}
.hero.photos {
  height: auto;
  aspect-ratio: 4 / 3;
}
.hero::after {
  content: none;
}
.hero .tag {
  bottom: var(--gutter);
}
.others .card {
  width: 13.75rem;
}
.service .aside {
  flex: none;
  width: 38%;
  min-width: 300px;
}
.hero .drawing {
  top: 20%;
  height: 60%;
}
