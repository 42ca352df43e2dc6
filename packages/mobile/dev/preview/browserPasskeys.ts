/** A software authenticator with one ES256 passkey, which the server verifies like a phone's. */

import type { PasskeyService, WebAuthnJson } from '../../src/runtime/services';

const STORAGE_KEY = 'passkey';
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL_DATA = 0x40;
const COORDINATE_LENGTH = 32;
/** CBOR of `{1: 2, 3: -7, -1: 1, -2: x, -3: y}`, up to the bytes of `x` and of `y`. */
const COSE_X_PREFIX = [0xa5, 0x01, 0x02, 0x03, 0x26, 0x20, 0x01, 0x21, 0x58, 0x20];
const COSE_Y_PREFIX = [0x22, 0x58, 0x20];
/** CBOR of `{fmt: "none", attStmt: {}, authData}`, up to the length of `authData`. */
const ATTESTATION_PREFIX = Array.from(
  '\xa3\x63fmt\x64none\x67attStmt\xa0\x68authData\x58',
  (character) => character.charCodeAt(0),
);

interface StoredPasskey {
  id: number[];
  privateKey: JsonWebKey;
}

const encodeText = (text: string): number[] => [...new TextEncoder().encode(text)];
const listBytes = (buffer: ArrayBuffer): number[] => [...new Uint8Array(buffer)];

function encodeBase64Url(bytes: number[]): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

async function hashBytes(bytes: number[]): Promise<number[]> {
  return listBytes(await crypto.subtle.digest('SHA-256', Uint8Array.from(bytes)));
}

function encodeDerInteger(bytes: number[]): number[] {
  const [firstByte = 0, ...otherBytes] = bytes.slice(bytes.findIndex((byte) => byte !== 0));
  const value = [...(firstByte >= 0x80 ? [0] : []), firstByte, ...otherBytes];
  return [0x02, value.length, ...value];
}

/** Web Crypto returns `r` and `s` concatenated, while WebAuthn expects them in DER. */
async function signBytes(privateKey: JsonWebKey, bytes: number[]): Promise<number[]> {
  const key = await crypto.subtle.importKey('jwk', privateKey, ALGORITHM, false, ['sign']);
  const signature = listBytes(await crypto.subtle.sign(ALGORITHM, key, Uint8Array.from(bytes)));
  const integers = [
    signature.slice(0, COORDINATE_LENGTH),
    signature.slice(COORDINATE_LENGTH),
  ].flatMap(encodeDerInteger);
  return [0x30, integers.length, ...integers];
}

async function encodePublicKey(publicKey: CryptoKey): Promise<number[]> {
  const point = listBytes(await crypto.subtle.exportKey('raw', publicKey)).slice(1);
  return [
    ...COSE_X_PREFIX,
    ...point.slice(0, COORDINATE_LENGTH),
    ...COSE_Y_PREFIX,
    ...point.slice(COORDINATE_LENGTH),
  ];
}

function buildCredential(id: number[], response: Record<string, number[]>): WebAuthnJson {
  const fields = Object.entries(response).map(([name, bytes]) => [name, encodeBase64Url(bytes)]);
  return {
    type: 'public-key',
    id: encodeBase64Url(id),
    rawId: encodeBase64Url(id),
    response: Object.fromEntries(fields),
  };
}

export function createBrowserPasskeys(apiUrl: string): PasskeyService {
  const { origin, hostname } = new URL(apiUrl);

  function buildClientData(type: string, { challenge }: WebAuthnJson): number[] {
    return encodeText(JSON.stringify({ type, challenge, origin }));
  }

  async function buildAuthenticatorData(flags: number): Promise<number[]> {
    const signatureCounter = new Uint8Array(4);
    return [...(await hashBytes(encodeText(hostname))), flags, ...signatureCounter];
  }

  return {
    isSupported: () => isSecureContext,

    async createCredential(options) {
      const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign']);
      const id = [...crypto.getRandomValues(new Uint8Array(16))];
      const privateKey = await crypto.subtle.exportKey('jwk', keys.privateKey);
      localStorage.setItem(STORAGE_KEY, JSON.stringify({ id, privateKey }));
      const aaguid = new Uint8Array(16);
      const authenticatorData = [
        ...(await buildAuthenticatorData(USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL_DATA)),
        ...aaguid,
        0,
        id.length,
        ...id,
        ...(await encodePublicKey(keys.publicKey)),
      ];
      return buildCredential(id, {
        clientDataJSON: buildClientData('webauthn.create', options),
        attestationObject: [...ATTESTATION_PREFIX, authenticatorData.length, ...authenticatorData],
      });
    },

    async getAssertion(options) {
      const passkey: StoredPasskey | null = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
      if (!passkey) {
        throw new Error('This browser has no stored passkey');
      }
      const clientDataJSON = buildClientData('webauthn.get', options);
      const authenticatorData = await buildAuthenticatorData(USER_PRESENT_AND_VERIFIED);
      const signedBytes = [...authenticatorData, ...(await hashBytes(clientDataJSON))];
      const signature = await signBytes(passkey.privateKey, signedBytes);
      return buildCredential(passkey.id, { clientDataJSON, authenticatorData, signature });
    },
  };
}
