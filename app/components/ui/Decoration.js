import { useIsCramped } from "#/theme/ThemeProvider";

/** An icon or a picture beside text, which is left out where the words need its room. */
export default function Decoration({ children }) {
  return useIsCramped() ? null : children;
}
