import { useEffect } from "react";

export function usePastedCells(onPaste) {
  useEffect(() => {
    function handle(event) {
      const text = event.clipboardData.getData("text/plain");
      if (/[\t\r\n]/.test(text.trim()) && onPaste(text, event.target)) event.preventDefault();
    }
    document.addEventListener("paste", handle);
    return () => document.removeEventListener("paste", handle);
  }, [onPaste]);
}
