import { notify } from "#server/notifications/notify.js";
import { breaksRule, forbidden, notFound } from "#server/platform/errors.js";
import { atomically } from "#server/platform/transactions.js";
import { toPublicProfile } from "#server/profiles/publicProfile.js";
import { lockProfile, updateProfile } from "#server/profiles/queries.js";
import {
  alreadyDecided,
  closeRequest,
  requestNotFound,
  unlessVerified,
} from "#server/verification/actions.js";
import { endApproval, findPendingRequestOf, findRequest } from "#server/verification/queries.js";

import { logDecision } from "./log.js";

const NOTICES = {
  approve_verification: "Doğrulama başvurunuz onaylandı",
  reject_verification: "Doğrulama başvurunuz reddedildi",
  revoke_verification: "Doğrulama rozetiniz kaldırıldı",
};

const NO_BADGE = { verifiedProfession: null, verifiedName: null, verifiedAt: null };

/** The profession that a profile keeps when an `approval` ends: not one that came with that badge. */
const ownProfession = ({ profession }, approval) =>
  approval?.filledProfession && approval.profession === profession ? null : profession;

function lockSubject(db, moderator, profileId) {
  if (profileId === moderator.id)
    throw forbidden("own_case", "Kendi doğrulamanız hakkında başka bir moderatör karar vermeli.");
  return lockProfile(db, profileId);
}

async function logAndTell(context, moderator, subjectId, { action, reason = null, body = reason }) {
  const target = { targetType: "profile", targetId: subjectId };
  await logDecision(context, { moderatorId: moderator.id, action, subjectId, ...target, reason });
  await notify(context, [subjectId], {
    kind: "verification_result",
    ...target,
    title: NOTICES[action],
    body,
  });
}

/** Runs `decide` on a request that is still pending once its applicant is locked. */
function withPendingRequest(context, moderator, id, decide) {
  return atomically(context, async (context) => {
    const { db } = context;
    const filed = await findRequest(db, id);
    const applicant = filed && (await lockSubject(db, moderator, filed.profileId));
    if (!applicant) throw requestNotFound();
    // Another moderator, or the applicant, may have held the lock first.
    const request = await findRequest(db, id);
    if (request.status !== "pending") throw alreadyDecided();
    return decide(context, request, applicant);
  });
}

/** `displayName` is the name that the moderator checked. Unless sent, it is the name at the time of applying. */
export function approveRequest(context, moderator, id, { displayName }) {
  return withPendingRequest(context, moderator, id, async (context, request, applicant) => {
    if ((displayName ?? request.displayName) !== applicant.displayName)
      throw breaksRule(
        "name_changed",
        `Başvuran, adını “${applicant.displayName}” olarak değiştirdi. Belgeyi bu adla yeniden karşılaştırın.`,
      );

    const now = context.now();
    const profession = ownProfession(
      applicant,
      await endApproval(context.db, applicant.id, { status: "replaced" }),
    );
    await logAndTell(context, moderator, applicant.id, {
      action: "approve_verification",
      body: `Profilinizde artık doğrulama rozeti görünüyor: ${request.profession}`,
    });
    return closeRequest(context, request, {
      outcome: {
        status: "approved",
        reviewedAt: now,
        filledProfession: Number(profession === null),
      },
      profile: {
        verification: "verified",
        verifiedProfession: request.profession,
        verifiedName: applicant.displayName,
        verifiedAt: now,
        profession: profession ?? request.profession,
      },
    });
  });
}

export function rejectRequest(context, moderator, id, reason) {
  return withPendingRequest(context, moderator, id, async (context, request, applicant) => {
    await logAndTell(context, moderator, applicant.id, { action: "reject_verification", reason });
    return closeRequest(context, request, {
      outcome: { status: "rejected", reason, reviewedAt: context.now() },
      profile: unlessVerified(applicant, "rejected"),
    });
  });
}

export function revokeVerification(context, moderator, profileId, reason) {
  return atomically(context, async (context) => {
    const { db } = context;
    const profile = await lockSubject(db, moderator, profileId);
    if (!profile) throw notFound("Bu profil bulunamadı.");
    if (profile.verification !== "verified")
      throw breaksRule("not_verified", "Bu profilde doğrulama rozeti yok.");

    const approval = await endApproval(db, profileId, {
      status: "revoked",
      reason,
      revokedAt: context.now(),
    });
    const changes = {
      ...NO_BADGE,
      verification: (await findPendingRequestOf(db, profileId)) ? "pending" : "none",
      profession: ownProfession(profile, approval),
    };
    await updateProfile(db, profileId, changes);
    await logAndTell(context, moderator, profileId, { action: "revoke_verification", reason });
    return toPublicProfile({ ...profile, ...changes });
  });
}
