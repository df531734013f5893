import { lazy, Suspense } from "react";

// Loaded on demand. Until then, or if that fails, the picture shows as it is.
const BrowserZoom = lazy(() =>
  import("./BrowserZoom").catch(() => ({ default: ({ children }) => children })),
);

export default function Zoomable({ children }) {
  return (
    <Suspense fallback={children}>
      <BrowserZoom>{children}</BrowserZoom>
    </Suspense>
  );
}
