import { randomUUID } from "node:crypto";

import { SERVICE_LIMITS } from "@tarim-agi/rules/limits";
import { canOfferServices } from "@tarim-agi/rules/permissions";
import { serviceSchema } from "@tarim-agi/rules/schemas/service";
import { districtsWithin } from "@tarim-agi/rules/serviceArea";

import { announce } from "#server/notifications/announce.js";
import { rewordNotifications, withdrawNotifications } from "#server/notifications/notify.js";
import { breaksRule, forbidden, requireNoConflict, validated } from "#server/platform/errors.js";
import { isResent } from "#server/platform/idempotency.js";
import { atomically } from "#server/platform/transactions.js";
import { deleteTotals } from "#server/platform/visitQueries.js";
import { lockAuthor, requireUnsanctioned } from "#server/profiles/posting.js";
import { lockProfile } from "#server/profiles/queries.js";

import { countServicesOf, findService, insertService, refreshOwnerLatest, updateService } from "./queries.js";
import { readService, serviceNotFound } from "./reading.js";
import { serviceStatus, toService, toServiceColumns } from "./records.js";

function requireExpert(profile) {
  if (!canOfferServices(profile))
    throw forbidden("experts_only", "Hizmet eklemek için profil türünüz Uzman olmalı.");
  requireUnsanctioned(profile);
}

async function requireFreePlace(db, ownerId) {
  if ((await countServicesOf(db, ownerId)).kept >= SERVICE_LIMITS.perExpert) {
    throw breaksRule(
      "service_limit",
      `En çok ${SERVICE_LIMITS.perExpert} hizmetiniz olabilir. Önce birini silin.`,
    );
  }
}

const tellFollowers = (context, owner, { id, title }) =>
  announce(context, {
    audience: { followersOf: owner.id },
    actorId: owner.id,
    kind: "new_service_from_followed",
    targetType: "service",
    targetId: id,
    title: `${owner.displayName} yeni bir hizmet ekledi`,
    body: title,
  });

/** Publishes a service. Sent again under the same id, it returns the first one and `isNew` is false. */
export function publishService(context, caller, { id = randomUUID(), ...content }) {
  return atomically(context, async (context) => {
    const { db } = context;
    const owner = await lockAuthor(db, caller.id);
    const isNew = !(await isResent(db, "services", id, owner.id));
    if (isNew) {
      requireExpert(owner);
      await requireFreePlace(db, owner.id);
      const now = context.now();
      const service = { id, state: "active", hiddenBy: 0, createdAt: now, updatedAt: now };
      await insertService(db, owner, { ...service, ...toServiceColumns(content) });
      await tellFollowers(context, owner, { id, title: content.title });
    }
    return { record: await readService(context, caller, id), isNew };
  });
}

/** Runs `change` on one of the caller's services, under their profile's lock. */
function withOwnService(context, caller, id, change) {
  return atomically(context, async (context) => {
    const owner = await lockProfile(context.db, caller.id);
    const service = await findService(context.db, id);
    if (!service || service.state === "deleted") throw serviceNotFound();
    if (service.ownerId !== caller.id) {
      throw serviceStatus(service) === "active"
        ? forbidden("not_owner", "Bu hizmeti yalnızca sahibi değiştirebilir.")
        : serviceNotFound();
    }
    return change(context, service, owner);
  });
}

async function saveService(context, caller, id, changes) {
  await updateService(context.db, id, { ...changes, updatedAt: context.now() });
  return readService(context, caller, id);
}

export function editService(context, caller, id, { base, ...changes }) {
  return withOwnService(context, caller, id, async (context, service) => {
    const current = toService(service);
    requireNoConflict(current, changes, base);
    const { areaProvinceIds = current.areaProvinceIds } = changes;
    // A province that is taken out of the area takes its districts along.
    const areaDistrictIds = districtsWithin(areaProvinceIds, current.areaDistrictIds);
    const content = validated(serviceSchema, { ...current, areaDistrictIds, ...changes });
    if (content.title !== current.title) await rewordNotifications(context, id, { body: content.title });
    return saveService(context, caller, id, toServiceColumns(content));
  });
}

export function pauseService(context, caller, id) {
  return withOwnService(context, caller, id, (context) =>
    saveService(context, caller, id, { state: "paused" }),
  );
}

export function resumeService(context, caller, id) {
  return withOwnService(context, caller, id, (context, service, owner) => {
    requireExpert(owner);
    if (service.hiddenBy !== 0) {
      throw breaksRule(
        "service_moderated",
        "Bu hizmet şikâyet veya moderatör kararıyla gizlendiği için yayına alınamaz.",
      );
    }
    return saveService(context, caller, id, { state: "active" });
  });
}

export function deleteService(context, caller, id) {
  return withOwnService(context, caller, id, async (context) => {
    // The row stays to mark its id as used; what the owner wrote does not.
    await updateService(context.db, id, { state: "deleted", title: "", description: "", priceNote: null });
    await refreshOwnerLatest(context.db, caller.id);
    await deleteTotals(context.db, id);
    await withdrawNotifications(context, id);
  });
}
