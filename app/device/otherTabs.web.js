/** Calls `listener` when another tab changes what the device keeps under `key`. Returns a function that stops. */
export function watchOtherTabs(key, listener) {
  const report = (event) => event.key === key && listener();
  window.addEventListener("storage", report);
  return () => window.removeEventListener("storage", report);
}
