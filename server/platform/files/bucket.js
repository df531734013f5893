import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  ListObjectsV2Command,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";

// Later releases of the client need Node 22, which is why package.json pins this one.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = "true";

// For a call with its retries and its body. The client's own timeouts are for one attempt each.
const PATIENCE_MS = 10_000;

// Whatever is left unset, the client looks up in the environment, in ~/.aws or at a cloud's metadata address.
const clientFor = ({ endpoint, region, accessKeyId, secretAccessKey }) =>
  new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: "standard",
    authSchemePreference: ["sigv4"],
    forcePathStyle: true,
    followRegionRedirects: false,
    disableS3ExpressSessionAuth: true,
    useDualstackEndpoint: false,
    useFipsEndpoint: false,
    retryMode: "standard",
    maxAttempts: 3,
    // Many compatible servers refuse the checksums that Amazon's takes. The signature covers the body.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
  });

/** A file store in an S3-compatible bucket. No object is public, and no address of one is handed out. */
export function openBucket(settings) {
  const { endpoint, bucket, prefix } = settings;
  const client = clientFor(settings);
  const send = (Command, input) =>
    client.send(new Command({ Bucket: bucket, ...input }), { abortSignal: AbortSignal.timeout(PATIENCE_MS) });

  async function read(name) {
    try {
      const { Body } = await send(GetObjectCommand, { Key: prefix + name });
      return Buffer.concat(await Body.toArray());
    } catch (error) {
      // A missing bucket is a 404 too, but under another name.
      if (error.name === "NoSuchKey") return undefined;
      throw error;
    }
  }

  return {
    place: `${endpoint}/${bucket}/${prefix}`,
    write: (name, bytes) => send(PutObjectCommand, { Key: prefix + name, Body: bytes }),
    read,

    // Read whole, so that a slow phone holds none of the connections to the bucket.
    async open(name) {
      const body = await read(name);
      return body && { size: body.length, body };
    },

    remove: (name) => send(DeleteObjectCommand, { Key: prefix + name }),

    async *names() {
      let ContinuationToken;
      do {
        const page = await send(ListObjectsV2Command, { Prefix: prefix, ContinuationToken });
        for (const { Key } of page.Contents ?? []) if (Key !== prefix) yield Key.slice(prefix.length);
        ContinuationToken = page.NextContinuationToken;
      } while (ContinuationToken);
    },

    check: () => send(HeadBucketCommand),
  };
}
