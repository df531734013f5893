import { useState } from "react";

import ReportButton from "#/components/trust/ReportButton";
import IconButton from "#/components/ui/IconButton";
import MenuSheet from "#/components/ui/MenuSheet";
import { useOwnProfile } from "#/stores/session";
import { COMMON } from "#/text/common";

/** Lets a post's author edit or delete it, and anyone else report it. `type` is "topic" or "reply". */
export default function PostMenu({ type, post, label, onEdit, onRemove }) {
  const viewer = useOwnProfile();
  const [isOpen, setIsOpen] = useState(false);
  if (post.erased) return null;
  if (!viewer || viewer.id !== post.authorId)
    return <ReportButton kind="bare" targetType={type} targetId={post.id} ownerId={post.authorId} />;

  const rows = [
    onEdit && { icon: "create-outline", label: COMMON.edit, onPress: onEdit },
    { icon: "trash-outline", tone: "danger", label: COMMON.remove, onPress: () => onRemove(post.id) },
  ];
  return (
    <>
      <IconButton kind="bare" icon="ellipsis-horizontal" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={label} rows={rows} onClose={() => setIsOpen(false)} />}
    </>
  );
}
