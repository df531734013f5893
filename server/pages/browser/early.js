// Runs before a page is drawn, and stands in for the app until app/device/serverPage.web.js takes over.
{
  const { theme = "system", adLayout } = JSON.parse(localStorage.preferences ?? "{}").state ?? {};
  const system = matchMedia("(prefers-color-scheme: dark)").matches ? "dark" : "light";
  Object.assign(document.documentElement.dataset, { scheme: theme === "system" ? system : theme, adLayout });

  // The last button that was tapped waits for the app.
  addEventListener("click", ({ target }) => {
    const button = target.closest("#page button");
    if (!button) return;
    document.querySelector("#page [aria-busy]")?.removeAttribute("aria-busy");
    button.setAttribute("aria-busy", "true");
  });
}
