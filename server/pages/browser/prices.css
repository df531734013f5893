.prices .column {
  max-width: calc(var(--width-reading) + 2 * var(--edge));
}
.prices .aside {
  display: none;
}
.prices h2 {
  font: var(--font-heading);
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--gap);
}
.today img {
  width: 64px;
  height: 64px;
}
.today strong {
  display: block;
}
.chapter {
  margin-top: 8px;
}
.prices :is(p, h2) + .note {
  margin-top: 2px;
}
.neutral {
  background: var(--well);
  color: var(--text);
}
.chart {
  display: flex;
  gap: 4px;
}
.chart svg {
  display: block;
  width: 100%;
  height: 10rem;
  margin-bottom: 2px;
}
.ticks {
  display: flex;
  flex-direction: column;
  align-items: flex-end;
  justify-content: space-between;
  height: 10.05rem;
  margin-top: -0.027rem;
}
path {
  fill: none;
  stroke: var(--primary);
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}
[data-part="grid"] {
  stroke: var(--line);
  stroke-width: 1;
}
[data-part="band"] {
  fill: var(--primary);
  fill-opacity: 0.16;
  stroke: none;
}
[data-part="dots"] {
  stroke-width: 8;
}
.provinces {
  gap: 0;
  padding-block: 4px;
}
.provinces a {
  padding-block: 10px;
}
.provinces i {
  color: var(--muted);
  font-size: 18px;
}
.bar {
  height: 6px;
  margin-block: 4px;
  border-radius: 3px;
  background: var(--primary);
}
