/* Where zoom or large text leaves a line room for only a few words: `useIsCramped` in the app. */
header.column {
  gap: 2px;
}
.button i:not([data-icon="call"]),
.expert .avatar {
  display: none;
}
.actions .button {
  padding-inline: 8px;
}
.card .cover {
  aspect-ratio: 2.2;
}
.details h3 {
  min-height: 0;
}
.list header .button.small {
  width: var(--target);
  gap: 0;
  padding: 0;
  border-radius: 50%;
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--text);
  font-size: 0;
}
.list header .button i {
  display: block;
  font-size: 22px;
}
