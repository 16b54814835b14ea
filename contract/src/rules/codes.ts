// Crockford's base 32 has no letter that reads like a digit.
const alphabet = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const codeLength = 10;
export const codePattern = /^[0-9A-Z]{5}-[0-9A-Z]{5}$/;

function withDash(symbols: string): string {
  return `${symbols.slice(0, 5)}-${symbols.slice(5)}`;
}

/** A code that people can read out and type, from `codeLength` random bytes. */
export function codeFrom(randomBytes: Uint8Array): string {
  return withDash(
    Array.from(randomBytes, byte => alphabet[byte % alphabet.length]).join(''),
  );
}

/** The stored form of a code as it was typed, or pasted inside its link. */
export function readCode(typed: string): string {
  const text = /\/(?:i|invite)\/([\w-]+)/i.exec(typed)?.[1] ?? typed;
  return withDash(
    text
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );
}
