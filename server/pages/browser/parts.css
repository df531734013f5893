/* The look of the app's components. Colours, type and lengths come from rules/, through assets.js. */
#page {
  position: fixed;
  inset: 0;
  z-index: 1;
  container-type: inline-size;
  display: none;
  flex-direction: column;
  background: var(--page);
  color: var(--text);
  font: var(--font-body);
  overflow-wrap: break-word;
  -webkit-tap-highlight-color: transparent;
}
#page ~ #root {
  visibility: hidden;
}
/* What an account would see otherwise, by its blocks, favourites and follows, is left to the app. */
[data-signed-in] :is(.for-visitors, .totals p, .grid) {
  visibility: hidden;
}
noscript {
  display: none;
}
:where(#page *) {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
}
b,
dd,
.button {
  font-weight: 600;
}
small {
  display: block;
  color: var(--muted);
  font: var(--font-caption);
}
h2 {
  font-weight: 800;
}
li {
  list-style: none;
}
button {
  cursor: pointer;
}
i {
  flex: none;
  font: 22px/1 Ionicons;
  width: 1em;
  height: 1em;
}
a:active,
button:active {
  scale: 0.97;
}
[aria-busy] {
  animation: waiting 0.6s infinite alternate;
}
@keyframes waiting {
  from {
    opacity: 0.7;
  }
  to {
    opacity: 0.35;
  }
}

.frame,
main {
  flex: 1;
  display: flex;
  flex-direction: column;
  position: relative;
  min-height: 0;
}
.scroll {
  flex: 1;
  overflow: hidden auto;
}
.column {
  width: 100%;
  max-width: calc(var(--width-wide) + 2 * var(--edge));
  margin: 0 auto;
  padding: 0 var(--edge);
  --edge: var(--gutter);
}
.fill {
  flex: 1;
}
header.column {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-block: var(--gap);
}
.banner {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 6px 12px;
  background: var(--warningGround);
  color: var(--warning);
  font: var(--font-caption);
  font-weight: 600;
}
.banner i {
  font-size: 16px;
}

.panel {
  padding: 14px;
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: var(--shadow);
}
.round,
.avatar,
.button {
  display: flex;
  align-items: center;
  justify-content: center;
}
.round {
  flex: none;
  width: var(--target);
  height: var(--target);
  border-radius: 50%;
}
.disc {
  background: var(--card);
  box-shadow: var(--shadow);
}
.filled {
  width: var(--control);
  height: var(--control);
  border-radius: var(--radius-field);
  background: var(--primary);
  color: var(--onPrimary);
}
.button {
  min-height: var(--control);
  gap: 8px;
  padding: 6px 16px;
  border-radius: var(--radius-field);
  color: var(--primary);
}
.button i {
  font-size: 20px;
}
.button.small {
  min-height: var(--target);
  gap: 6px;
  padding: 6px 12px;
  border-radius: var(--radius-card);
  font: var(--font-small);
  font-weight: 600;
}
.small i {
  font-size: 18px;
}
.primary {
  background: var(--primary);
  color: var(--onPrimary);
  box-shadow: var(--glow);
}
.soft {
  background: var(--tint);
}
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.tag {
  display: flex;
  align-items: center;
  gap: 4px;
  width: fit-content;
  padding: 3px 8px;
  border-radius: var(--radius-chip);
  background: var(--tint);
  color: var(--primary);
  font: var(--font-caption);
  font-weight: 600;
}
.tag i,
.place i {
  font-size: 13px;
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px;
  border-radius: var(--radius-card);
  font: var(--font-small);
}
.notice i {
  margin-top: -1px;
}
.muted {
  background: var(--well);
  color: var(--muted);
}
.warning {
  background: var(--warningGround);
  color: var(--warning);
}
.note {
  white-space: pre-line;
  color: var(--muted);
  font: var(--font-small);
}
.facts div {
  position: relative;
  min-height: 34px;
  padding-left: 42px;
}
.facts i,
.symbol {
  display: grid;
  place-items: center;
  border-radius: 32%;
  background: var(--tint);
  color: var(--primary);
}
.facts i {
  position: absolute;
  left: 0;
  width: 34px;
  height: 34px;
  font-size: 17px;
}
dt {
  color: var(--muted);
  font: var(--font-caption);
}
dd {
  white-space: pre-line;
  font: var(--font-small);
  font-weight: 600;
}
.paired {
  flex-flow: row wrap;
  column-gap: 8px;
  padding: 12px;
}
.paired div {
  flex: 1 0 45%;
  min-width: calc(var(--least) * min(1.5px, 0.0625rem));
}
.passage p {
  margin-top: 4px;
  color: var(--muted);
  white-space: pre-wrap;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
}
.tight {
  gap: 6px;
}
.person {
  display: flex;
  align-items: center;
  gap: var(--gap);
}
.person small {
  margin-top: 2px;
}
.avatar {
  position: relative;
  flex: none;
  width: 48px;
  height: 48px;
  overflow: hidden;
  border-radius: 50%;
  background: var(--tint);
  color: var(--primary);
  font-size: 16.8px;
  font-weight: 800;
}
.badge {
  margin: -11px 0;
  padding: 11px 0;
  text-align: left;
}

.cover {
  position: relative;
  display: block;
  overflow: hidden;
  background: var(--tint);
}
.photo {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  background: var(--well);
}
.drawing {
  object-fit: contain;
}
.cover .drawing {
  position: absolute;
  inset: 20%;
  width: 60%;
  height: 60%;
}
.price {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 4px;
}
.price b {
  width: 100%;
}
.price span {
  color: var(--muted);
}
strong {
  color: var(--primary);
  font: var(--font-price);
}

.card {
  position: relative;
  display: grid;
}
.card .panel {
  gap: 0;
  padding: 0;
  overflow: hidden;
}
/* Skipping what is out of view also keeps its photo from being fetched. */
.card .cover {
  aspect-ratio: 1.4;
  content-visibility: auto;
}
.card .round {
  position: absolute;
  top: 6px;
  right: 6px;
}
.details {
  flex: 1;
  display: flex;
  flex-direction: column;
  gap: 2px;
  padding: 10px;
  font: var(--font-caption);
}
.details h3 {
  white-space: pre-wrap;
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  min-height: 2.5rem;
  overflow: hidden;
  font: var(--font-small);
  font-weight: 600;
}
.details strong {
  font: var(--font-heading);
}
.cover .tag {
  position: absolute;
  background: var(--scrim);
  color: var(--onScrim);
}
.card .tag {
  left: 6px;
  bottom: 6px;
}
.place {
  display: flex;
  align-items: center;
  gap: 3px;
}
.strip {
  display: flex;
  margin: 0 calc(-1 * var(--edge));
  padding: 0 var(--edge);
  overflow-x: auto;
  scrollbar-width: none;
}
.strip > * {
  flex: none;
}

nav {
  display: flex;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  padding-bottom: env(safe-area-inset-bottom);
  position: relative;
  background: var(--card);
  box-shadow: var(--liftedShadow);
}
.brand,
.detail nav {
  display: none;
}
nav a:not(.button) {
  flex: 1;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 2px;
  padding: 10px 0 6px;
  color: var(--muted);
  font-size: min(0.8125rem, 4vw);
  font-weight: 600;
  line-height: 1.25;
}
nav a:not(.button) i {
  font-size: 24px;
}
nav a:not(.button)::after {
  content: "";
  width: 20px;
  height: 3px;
  border-radius: 2px;
}
nav a[aria-current] {
  color: var(--primary);
}
nav a[aria-current] i {
  translate: 0 -2px;
}
nav a[aria-current]::after {
  background: var(--primary);
}
nav .button {
  position: absolute;
  right: var(--gutter);
  bottom: calc(100% + var(--gutter));
  padding-inline: 20px;
  border-radius: var(--radius-round);
}
