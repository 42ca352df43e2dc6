import { Passkey, type PasskeyCreateRequest, type PasskeyGetRequest } from 'react-native-passkey';
import type { PasskeyService, WebAuthnJson } from '../runtime/services';

async function runCeremony(ceremony: Promise<{ id: string }>): Promise<WebAuthnJson | null> {
  try {
    const credential = await ceremony;
    // The library can omit `type` and `rawId`, which WebAuthn's JSON form requires.
    return { type: 'public-key', rawId: credential.id, ...credential };
  } catch (error) {
    // It rejects with a plain object.
    if (Object(error).error === 'UserCancelled') {
      return null;
    }
    throw error;
  }
}

export const passkeys: PasskeyService = {
  isSupported: () => Passkey.isSupported(),
  createCredential: (options) =>
    runCeremony(Passkey.create(options as unknown as PasskeyCreateRequest)),
  getAssertion: (options) => runCeremony(Passkey.get(options as unknown as PasskeyGetRequest)),
};
