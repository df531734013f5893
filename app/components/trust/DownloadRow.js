import { ActivityIndicator } from "react-native";

import ActionRow from "#/components/ui/ActionRow";
import { useDataDownload } from "#/hooks/useLeaving";
import { COMMON } from "#/text/common";
import { PRIVACY } from "#/text/privacy";
import { useColors } from "#/theme/ThemeProvider";

/** Saves all that the server holds about the signed-in user as a file. */
export default function DownloadRow() {
  const { mutate, isPending } = useDataDownload();
  const { primary } = useColors();
  return (
    <ActionRow
      icon="download-outline"
      label={PRIVACY.download.label}
      about={PRIVACY.download.about}
      opens
      disabled={isPending}
      end={isPending ? <ActivityIndicator color={primary} aria-label={COMMON.loading} /> : undefined}
      onPress={() => mutate()}
    />
  );
}
