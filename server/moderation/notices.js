import { notify } from "#server/notifications/notify.js";
import { KINDS } from "#server/platform/kinds.js";

const TITLES = {
  reported: (yours) => `${yours} incelenene kadar gizlendi`,
  hidden: (yours) => `${yours} moderatör kararıyla gizlendi`,
  restored: (yours) => `${yours} için gizleme kaldırıldı`,
  corrected: (yours) => `${yours} moderatör tarafından düzeltildi`,
  suspended: () => "Hesabınız askıya alındı",
  reinstated: () => "Hesabınız yeniden açıldı",
};

/** Tells an owner what happened to an item. It names neither reporters nor the moderator. */
export function tellOwner(context, { ownerId, targetType, targetId }, event, { title, reason, detail } = {}) {
  const lines = [title && `“${title}”`, reason && `Gerekçe: ${reason}`, detail];
  return notify(context, [ownerId], {
    kind: "moderation_notice",
    targetType,
    targetId,
    title: TITLES[event](KINDS[targetType].label),
    body: lines.filter(Boolean).join("\n") || null,
  });
}
