import { type PickingDevice, pickTextFile } from '../files/pick-text-file';
import { NoCertificateError } from './errors';

const MAX_FILE_BYTES = 512 * 1024;

export function extractCertificates(pemText: string): string[] {
  return pemText.match(/-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g) ?? [];
}

/** Returns only the certificates, so that a private key in the same file never reaches the app's database. */
export async function pickCaFile(device: PickingDevice): Promise<string | undefined> {
  const text = await pickTextFile(device, MAX_FILE_BYTES);
  if (text === undefined) return undefined;
  const certificates = extractCertificates(text);
  if (certificates.length === 0) throw new NoCertificateError();
  return certificates.join('\n');
}
