import { useHomeButton } from "#/hooks/useNavigationActions";
import { probeServer } from "#/hooks/useSite";
import { COMMON } from "#/text/common";

import { RowsSkeleton } from "./Skeleton";
import StateMessage from "./StateMessage";

/** A query's data, unless the server has since said that it is gone or not for this user. */
export const dataOf = ({ data, error }) => ([403, 404].includes(error?.status) ? undefined : data);

export function Missing({ kind = "ad", title = COMMON.missing.title, heading }) {
  const action = useHomeButton(kind);
  return (
    <StateMessage
      icon="search-outline"
      title={title}
      heading={heading}
      message={COMMON.missing.message}
      action={action}
    />
  );
}

/**
 * Why a query has nothing to show: it is loading, the device is offline, it failed, or the record is gone.
 * Its `kind` of content tells where to go on from there.
 */
export default function QueryState({ query, kind, skeleton = <RowsSkeleton /> }) {
  const { error, isFetching, isPaused, refetch } = query;
  if (error?.status === 404) return <Missing kind={kind} title={error.message} />;

  if (isPaused || error?.code === "offline") {
    const { title, message } = COMMON.offline;
    return (
      <StateMessage
        icon="cloud-offline-outline"
        tone="warning"
        title={title}
        message={message}
        action={{ label: COMMON.retry, onPress: probeServer }}
      />
    );
  }
  if (!error || isFetching) return skeleton;

  const retry = { label: COMMON.retry, icon: "refresh", onPress: () => refetch() };
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="danger"
      title={COMMON.failure.title}
      message={error.message}
      action={retry}
    />
  );
}
