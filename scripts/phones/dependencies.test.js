// The app is free and shows no advertising, and nobody's use of it is measured.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { ROOT } from "../lib/run.js";

const WORDS = {
  payment:
    "pay|payments?|billing|checkout|purchases?|iap|stripe|paypal|braintree|adyen|iyzipay|iyzico|paytr|" +
    "craftgate|razorpay|paystack|flutterwave|paddle|lemonsqueezy|revenuecat|adapty|qonversion|superwall",
  advertising:
    "ads|admob|adsense|advertising|idfa|applovin|ironsource|adjust|appsflyer|fbsdk|facebook|tracking-transparency",
  analytics:
    "analytics|insights|gtag|gtm|ga4?|amplitude|mixpanel|@segment|posthog|matomo|plausible|umami|hotjar|clarity|" +
    "fullstory|logrocket|smartlook|uxcam|appmetrica|countly|clevertap|braze|onesignal|sentry|datadog|newrelic",
};
const kindOf = (name) =>
  Object.keys(WORDS).find((kind) => new RegExp(`(^|[@/._-])(${WORDS[kind]})($|[/._-])`).test(name));

// React Native Firebase installs the whole of Firebase's web SDK, and Workbox all of its own parts.
const NEVER_LOADED = [
  "@firebase/analytics",
  "@firebase/analytics-compat",
  "@firebase/analytics-types",
  "workbox-google-analytics",
];

const read = (file) => JSON.parse(readFileSync(path.join(ROOT, file)));

function declaredPackages() {
  const manifests = [".", ...read("package.json").workspaces].map((folder) => read(`${folder}/package.json`));
  return manifests.flatMap((manifest) =>
    Object.entries(manifest)
      .filter(([field]) => /^(dev|optional|peer)?dependencies$/i.test(field))
      .flatMap(([, packages]) => Object.keys(packages)),
  );
}

test("the policy knows such packages, and leaves ordinary ones alone", () => {
  const kinds = {
    "@stripe/stripe-react-native": "payment",
    "react-native-iap": "payment",
    iyzipay: "payment",
    "react-native-google-mobile-ads": "advertising",
    "@react-native-firebase/analytics": "analytics",
    "posthog-node": "analytics",
    "unicode-segmenter": undefined,
  };
  for (const [name, kind] of Object.entries(kinds)) assert.equal(kindOf(name), kind, name);
});

test("no payment, advertising or analytics package is installed, directly or through another", () => {
  const installed = Object.entries(read("package-lock.json").packages).map(
    ([folder, { name }]) => name ?? folder.split("node_modules/").at(-1),
  );
  const others = installed.filter((name) => !NEVER_LOADED.includes(name));
  assert.deepEqual([...declaredPackages(), ...others].filter(kindOf), []);
});

test("Firebase serves crash reports alone", () => {
  assert.deepEqual(
    declaredPackages().filter((name) => name.includes("firebase")),
    ["@react-native-firebase/app", "@react-native-firebase/crashlytics"],
  );
});
