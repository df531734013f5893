/* Ads as rows: by choice, or where two cards do not fit side by side. */
.grid .panel {
  flex-direction: row;
}
.grid .cover {
  width: 112px;
  min-height: 112px;
  aspect-ratio: auto;
}
.grid h3 {
  min-height: 0;
  margin-right: 34px;
}
.grid .round {
  top: 0;
  right: 0;
  background: none;
  box-shadow: none;
}
