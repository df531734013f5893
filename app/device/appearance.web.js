export function applyAppearance({ scheme, ground }) {
  Object.assign(document.documentElement.style, { colorScheme: scheme, backgroundColor: ground });
}
