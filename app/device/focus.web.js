export function moveFocusTo(element) {
  // It is read out, but is no control: Tab passes it by, and it needs no ring.
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus();
}
