// Runs before a page is drawn, and stands in for the app until app/device/serverPage.web.js takes over.
{
  // The last button that was tapped waits for the app.
  addEventListener("click", ({ target }) => {
    const button = target.closest("#page button");
    if (!button) return;
    document.querySelector("#page [aria-busy]")?.removeAttribute("aria-busy");
    button.setAttribute("aria-busy", "true");
  });

  // The bar over an ad's photo turns solid before text passes beneath it.
  const markScrolling = ({ target }) =>
    target.matches?.("#page .scroll") &&
    target.parentNode.classList.toggle("scrolled", target.scrollTop > 64);
  addEventListener("scroll", markScrolling, true);

  const {
    theme = "system",
    adLayout,
    textScale = 1,
  } = JSON.parse(localStorage.preferences ?? "{}").state ?? {};
  const system = matchMedia("(prefers-color-scheme: dark)").matches ? "dark" : "light";
  Object.assign(document.documentElement.dataset, { scheme: theme === "system" ? system : theme, adLayout });
  document.documentElement.toggleAttribute("data-signed-in", Boolean(localStorage.token));
  document.documentElement.style.fontSize = `${textScale * 100}%`;
}
