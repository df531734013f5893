import { TABS } from "@tarim-agi/rules/wording";

import { ACCOUNT } from "#/text/account";
import { TRUST_TITLES } from "#/text/trustTitles";

export default [
  { name: "Account", ...TABS.account },
  { name: "ProfileEditor", path: "hesap/duzenle", title: ACCOUNT.editProfile, needsAccount: true },
  { name: "Security", path: "hesap/guvenlik", title: ACCOUNT.security.title, needsAccount: true },
  { name: "About", path: "hakkinda", title: TRUST_TITLES.about },
];
