article.column {
  display: flex;
  flex-direction: column;
  gap: var(--gutter);
  padding-block: 4px 24px;
}
.sides,
.lead,
.aside,
.below {
  display: contents;
}
article h1 {
  font: var(--font-headline);
}
.detail header h1 {
  margin-left: 4px;
  font: var(--font-heading);
}
.actions {
  display: flex;
  gap: var(--gap);
}
.actions .button {
  flex: 1;
}
.block:has(> .actions) {
  position: fixed;
  inset: auto 0 0;
  z-index: 1;
  padding: var(--gap) max(var(--gutter), (100% - var(--width-form)) / 2)
    calc(var(--gap) + env(safe-area-inset-bottom));
  border-top: 1px solid var(--line);
  background: var(--card);
}
main:has(.actions) {
  margin-bottom: calc(var(--control) + 2 * var(--gap) + 1px + env(safe-area-inset-bottom));
}

.ad header {
  position: absolute;
  z-index: 1;
  pointer-events: none;
}
.ad .scrolled header {
  background: var(--page);
  box-shadow: var(--shadow);
}
.ad header .round {
  pointer-events: auto;
}
.ad article {
  max-width: calc(var(--width-reading) + 2 * var(--edge));
  padding-top: 0;
}
/* The text lies on a sheet, whose rounded top overlaps the picture. */
.hero {
  height: 208px;
  margin: 0 calc(50% - 50vw) calc(-1 * var(--radius-sheet));
}
.hero.photos {
  height: min(100vw / 1.1, 440px);
}
.hero::after {
  content: "";
  position: absolute;
  inset: auto calc(50vw - min(50vw, var(--width-reading) / 2 + var(--edge))) 0;
  height: var(--radius-sheet);
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--page);
}
.ad .stack,
.ad .notice {
  position: relative;
}
.hero .round {
  position: absolute;
  top: calc(50% - 22px);
  left: 16px;
  opacity: 0.85;
}
.hero .round + .round {
  left: auto;
  right: 16px;
}
.hero .tag {
  right: var(--gutter);
  bottom: calc(var(--gutter) + var(--radius-sheet));
}
.hero .drawing {
  top: 64px;
  height: 104px;
}
.seller {
  flex-flow: row wrap;
  align-items: center;
  gap: 8px;
  padding: 12px;
}
.seller .person {
  flex: 1;
  gap: 10px;
  min-width: 170px;
}
.seller .avatar {
  font-size: 16.1px;
  width: 46px;
  height: 46px;
}
.seller .badge {
  width: 100%;
}
.others {
  gap: var(--gap);
  padding-block: 8px var(--gap);
}
.others .card {
  width: 10.25rem;
}

.heading {
  display: flex;
  gap: var(--gap);
}
.heading b {
  display: block;
  margin-bottom: 2px;
  color: var(--primary);
  font: var(--font-small);
  font-weight: 600;
}
.symbol {
  flex: none;
  width: 56px;
  height: 56px;
}
.symbol i {
  font-size: 28px;
}
.expert small {
  font: var(--font-small);
}
.person > i {
  color: var(--muted);
  font-size: 18px;
}
.expert small span {
  display: block;
  margin-bottom: 2px;
}
