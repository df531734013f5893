// For some addresses the server sends a readable page (server/pages/). It covers the app until the
// app has drawn the same screen beneath it.

const SCROLL_RESTS_AFTER_MS = 150;
// A long list is drawn in steps, so it takes some frames before it can be scrolled far.
const MOST_FRAMES_TO_SCROLL = 60;

const find = (selector) => document.querySelector(selector);
const findAll = (selector) => [...document.querySelectorAll(selector)];
const nextFrame = () => new Promise(requestAnimationFrame);

/** The API's responses that came with the page, by name. */
export const readEmbeddedData = () =>
  JSON.parse(find('script[type="application/json"]')?.textContent ?? "{}");

const servedPath = window.location.pathname;

/** Browsers share a page by its canonical address, which is right only for the first screen. */
export function dropCanonicalOnLeaving() {
  setTimeout(() => window.location.pathname !== servedPath && find("link[rel=canonical]")?.remove());
}

// A covered screen, such as the market under an unfinished set-up, waits to load until it is in view.
const isDrawn = () =>
  find("#root [role=main]") && !find("#root [role=progressbar]:not([data-covered=true] *)");

let scrolledAt = -Infinity;
find("#page")?.addEventListener("scroll", () => (scrolledAt = performance.now()), true);

// A tap or a swipe that began on the page must end on it.
const isInUse = () => find("#page :active") || performance.now() - scrolledAt < SCROLL_RESTS_AFTER_MS;

/** Scrolls the screen as far as the page is scrolled. Returns whether it got there. */
function matchScrolling() {
  const { scrollTop } = find("#page .scroll");
  if (scrollTop === 0) return true;
  const scroller = findAll("#root [role=main] div").find(
    (view) => getComputedStyle(view).overflowY === "auto",
  );
  if (!scroller) return true;
  scroller.scrollTop = scrollTop;
  return Math.abs(scroller.scrollTop - scrollTop) < 1;
}

const nameOf = (control) => control.getAttribute("aria-label") ?? control.textContent.trim();

/** The app's control that a control of the page stands for: the one with the same name. */
function twinOf(control) {
  const namesakes = (selector) => findAll(selector).filter((other) => nameOf(other) === nameOf(control));
  const place = namesakes("#page :is(button, input)").indexOf(control);
  return namesakes("#root :is(button, input, [role=checkbox], [role=radio])")[place];
}

/**
 * Replaces the server's page by the app's screen once `isWaiting()` is false, with what was scrolled,
 * typed and tapped meanwhile.
 */
export async function takeOverPage({ isWaiting }) {
  if (!find("#page")) return;
  const isEarly = () => !isDrawn() || isWaiting() || isInUse();
  for (let frames = 0; isEarly() || (!matchScrolling() && frames++ < MOST_FRAMES_TO_SCROLL);)
    await nextFrame();

  const tapped = find("#page [aria-busy]");
  const typedIn = findAll("#page input").find((input) => input.value || input === document.activeElement);
  const [button, field] = [tapped, typedIn].map((control) => control && twinOf(control));
  for (const part of findAll("#page, #page-styles")) part.remove();

  field?.focus();
  // Unlike setting the value, this reaches React as typing does.
  if (field) document.execCommand("insertText", false, typedIn.value);
  button?.click();
}
