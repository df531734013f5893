import { useIsCramped } from "#/theme/ThemeProvider";

import Button from "./Button";
import IconButton from "./IconButton";

/** A labelled action of a `TopBar`. Where the title needs the room, only its icon shows. */
export default function BarButton({ kind = "soft", style, ...props }) {
  return useIsCramped() ? <IconButton {...props} /> : <Button isSmall kind={kind} style={style} {...props} />;
}
