import { COMMON } from "#/text/common";
import { TRUST_TITLES } from "#/text/trustTitles";

export default [
  { name: "Help", path: "yardim", title: COMMON.help },
  { name: "FreeUse", path: "ucretsiz", title: TRUST_TITLES.freeUse },
  { name: "Privacy", path: "gizlilik", title: TRUST_TITLES.privacy },
  { name: "AccountDeletion", path: "hesap-silme", title: TRUST_TITLES.deletion },
  { name: "BlockedPeople", path: "hesap/engellediklerim", title: TRUST_TITLES.blocked, needsAccount: true },
  {
    name: "Report",
    path: "hesap/sikayet/:targetType/:targetId",
    title: TRUST_TITLES.report,
    needsAccount: true,
  },
];
