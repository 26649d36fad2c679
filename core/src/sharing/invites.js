export const MAX_MEMBERS = 5;
export const INVITE_DAYS = 7;

/** Crockford's base 32, which leaves out the letters that are mistaken for digits. Ten of them hold 50 bits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 10;

const WHOLE_CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

/** An invite's code as it is shown, such as 7KQ4M-X92TD, from one that was typed or a pasted link. Otherwise null. */
export function readInviteCode(text) {
  const given = /[?&]code=([\w-]+)/.exec(text)?.[1] ?? text;
  const code = given
    .toUpperCase()
    .replace(/[\s.\-–—]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return WHOLE_CODE.test(code) ? `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}` : null;
}
