/** Node cannot create certificates, so this encodes a minimal one (RFC 5280) and no key is committed. */
import { X509Certificate, generateKeyPairSync, sign } from "node:crypto";

const TAGS = {
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  objectId: 0x06,
  utf8String: 0x0c,
  utcTime: 0x17,
  generalizedTime: 0x18,
  sequence: 0x30,
  set: 0x31,
  ipAddress: 0x87,
  version: 0xa0,
  extensions: 0xa3,
};

function encodeLength(length) {
  if (length < 0x80) return [length];

  return length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
}

function encodeDer(type, ...parts) {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)));

  return Buffer.from([TAGS[type], ...encodeLength(content.length), ...content]);
}

function encodeSequence(...parts) {
  return encodeDer("sequence", ...parts);
}

const COMMON_NAME = encodeDer("objectId", [0x55, 0x04, 0x03]);
const SUBJECT_ALT_NAME = encodeDer("objectId", [0x55, 0x1d, 0x11]);
const ECDSA_WITH_SHA256 = encodeSequence(
  encodeDer("objectId", Buffer.from("2a8648ce3d040302", "hex")),
);

function encodeCertificateBody(publicKey) {
  const name = encodeSequence(
    encodeDer(
      "set",
      encodeSequence(COMMON_NAME, encodeDer("utf8String", "test")),
    ),
  );
  const validity = encodeSequence(
    encodeDer("utcTime", "000101000000Z"),
    encodeDer("generalizedTime", "99991231235959Z"),
  );
  const altNames = encodeSequence(encodeDer("ipAddress", [127, 0, 0, 1]));
  const extension = encodeSequence(
    SUBJECT_ALT_NAME,
    encodeDer("octetString", altNames),
  );

  return encodeSequence(
    encodeDer("version", encodeDer("integer", [2])),
    encodeDer("integer", [1]),
    ECDSA_WITH_SHA256,
    name,
    validity,
    name,
    publicKey.export({ type: "spki", format: "der" }),
    encodeDer("extensions", encodeSequence(extension)),
  );
}

/** Creates a self-signed certificate for 127.0.0.1, as the `key` and `cert` options of a TLS server. */
export function createLoopbackCertificate() {
  const { privateKey, publicKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
  });
  const body = encodeCertificateBody(publicKey);
  const signature = encodeDer(
    "bitString",
    [0],
    sign("sha256", body, privateKey),
  );
  const certificate = encodeSequence(body, ECDSA_WITH_SHA256, signature);

  return {
    key: privateKey.export({ type: "pkcs8", format: "pem" }),
    cert: new X509Certificate(certificate).toString(),
  };
}
