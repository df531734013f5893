import { ACCOUNT } from "#/text/account";
import { TRUST_TITLES } from "#/text/trustTitles";

export default [
  {
    name: "Account",
    path: "hesap",
    title: ACCOUNT.title,
    tab: { icon: "person-outline", activeIcon: "person" },
  },
  { name: "ProfileEditor", path: "hesap/duzenle", title: ACCOUNT.editProfile, needsAccount: true },
  { name: "Security", path: "hesap/guvenlik", title: ACCOUNT.security.title, needsAccount: true },
  { name: "About", path: "hakkinda", title: TRUST_TITLES.about },
];
