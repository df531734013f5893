import path from "node:path";
import { unescape } from "node:querystring";

import { DEFAULT_APP_ID } from "@tarim-agi/rules/appLinks";
import envSchema from "env-schema";

import { HostError } from "./errors.js";

// A secret is taken as pasted, with its slashes and plus signs, or percent-encoded.
const S3_ADDRESS =
  /^(https?):\/\/([^:@/\s]+):([^@\s]+)@([\w.[\]:-]+)\/([a-z\d][a-z\d.-]+)((?:\/[\w-][\w.-]*)*)\/?(?:\?region=([\w-]+))?$/;

function readBucket(address) {
  const [, scheme, key, secret, host, bucket, folder, region = "us-east-1"] = S3_ADDRESS.exec(address);
  const prefix = folder && `${folder.slice(1)}/`;
  return {
    endpoint: `${scheme}://${host}`,
    region,
    accessKeyId: unescape(key),
    secretAccessKey: unescape(secret),
    bucket,
    prefix,
  };
}

// A description completes the sentence "NAME must be …" in the message for a wrong value.
const SETTINGS = {
  HOST: {
    type: "string",
    pattern: "^[\\w.:-]+$",
    default: "127.0.0.1",
    description: "a host name or an IP address",
  },
  PORT: {
    type: "integer",
    minimum: 0,
    maximum: 65535,
    default: 3000,
    description: "a port number up to 65535",
  },
  DATA_DIR: { type: "string", default: "./data", description: "a folder" },
  DATABASE_URL: { type: "string", pattern: "^postgres(ql)?://", description: "a postgres:// URL" },
  S3_URL: {
    type: "string",
    pattern: S3_ADDRESS.source,
    description: "https://KEY:SECRET@host/bucket, perhaps followed by /folder and ?region=NAME",
  },
  METRICS_PORT: { type: "integer", minimum: 1, maximum: 65535, description: "a port number up to 65535" },
  PUBLIC_URL: {
    type: "string",
    pattern: "^https?://[^/\\s?#@]+/?$",
    description: "an http(s) address without a path",
  },
  TRUST_PROXY: {
    type: "string",
    pattern: "^(none|((loopback|linklocal|uniquelocal|[\\da-fA-F]*[.:][\\da-fA-F.:]+(/\\d+)?)(, ?|$))+)$",
    default: "loopback",
    description: "none, or a list of addresses, CIDR ranges, loopback, linklocal and uniquelocal",
  },
  RATE_LIMITS: { enum: ["on", "off"], default: "on", description: "on or off" },
  LOG_LEVEL: {
    enum: ["debug", "info", "warn", "error", "silent"],
    default: "info",
    description: "debug, info, warn, error or silent",
  },
  APP_ORIGIN: {
    type: "string",
    pattern: "^https?://[^/\\s]+$",
    description: "an origin such as http://localhost:8081",
  },
  OPERATOR_NAME: { type: "string", maxLength: 200, description: "at most 200 characters" },
  OPERATOR_CONTACT: { type: "string", maxLength: 200, description: "at most 200 characters" },
  MAPBOX_TOKEN: {
    type: "string",
    pattern: "^pk\\.\\S+$",
    description: "a public Mapbox token, which starts with pk.",
  },
  APP_ID: {
    type: "string",
    pattern: "^[a-zA-Z][\\w-]*(\\.[\\w-]+)+$",
    default: DEFAULT_APP_ID,
    description: "the phone apps' identifier, such as org.example.pazar",
  },
  ANDROID_CERT_SHA256: {
    type: "string",
    pattern: "^([\\da-fA-F]{2}(:[\\da-fA-F]{2}){31}(, ?|$))+$",
    description: "a list of SHA-256 fingerprints, each of 32 pairs such as 14:6D:E9:…",
  },
  APPLE_TEAM_ID: { type: "string", pattern: "^[A-Z\\d]{10}$", description: "ten capital letters and digits" },
};

function checkedValues(environment) {
  const given = Object.keys(SETTINGS)
    .map((name) => [name, environment[name]?.trim()])
    .filter(([, value]) => value);
  try {
    return envSchema({
      schema: { type: "object", properties: SETTINGS },
      data: Object.fromEntries(given),
      env: false,
    });
  } catch (error) {
    const name = error.errors[0].instancePath.slice(1);
    throw new HostError(`${name} must be ${SETTINGS[name].description}.`);
  }
}

export function readSettings(environment = process.env) {
  const values = checkedValues(environment);
  return {
    host: values.HOST,
    port: values.PORT,
    dataDir: path.resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    bucket: values.S3_URL && readBucket(values.S3_URL),
    metricsPort: values.METRICS_PORT,
    publicUrl: values.PUBLIC_URL?.replace(/\/$/, ""),
    trustProxy: values.TRUST_PROXY !== "none" && values.TRUST_PROXY,
    rateLimits: values.RATE_LIMITS === "on",
    logLevel: values.LOG_LEVEL,
    appOrigin: values.APP_ORIGIN,
    operatorName: values.OPERATOR_NAME,
    operatorContact: values.OPERATOR_CONTACT,
    mapboxToken: values.MAPBOX_TOKEN,
    appId: values.APP_ID,
    androidFingerprints: values.ANDROID_CERT_SHA256?.toUpperCase().match(/[\w:]+/g),
    appleTeamId: values.APPLE_TEAM_ID,
  };
}

/** A line for each setting, for a command's help. */
export function describeSettings() {
  return Object.entries(SETTINGS)
    .map(([name, { description, default: usual }]) => {
      return `  ${name.padEnd(22)}${description}${usual ? ` (default: ${usual})` : ""}`;
    })
    .join("\n");
}
