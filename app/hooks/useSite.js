import { useQuery } from "@tanstack/react-query";
import { HOUR } from "@tarim-agi/rules/time";

import { KEYS } from "#/api/keys";
import { siteApi } from "#/api/site";

export { probeServer } from "#/api/connection";

/** What the host has set: `{ publicUrl, operatorName, operatorContact, mapboxToken, isDemo }`. */
export const useSite = () => useQuery({ queryKey: KEYS.site.all, queryFn: siteApi.read, staleTime: HOUR });
