import { plainText } from './numbers.js';

/** An Indian mobile number, as +91 and ten digits. */
export function readPhone(text) {
  const match = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/.exec(plainText(text).replace(/[\s().\-–]/g, ''));
  return match ? { value: `+91${match[1]}` } : { problem: 'phone' };
}

/** Any one number that can be dialled, toll-free and short ones too, spaced as it was typed. */
export function readHelpline(text) {
  const value = plainText(text);
  return /^\+?\d{3,15}$/.test(value.replace(/[\s().\-–]/g, '')) && value.length <= 30
    ? { value }
    : { problem: 'helpline' };
}

export function readEmail(text) {
  const email = plainText(text).toLowerCase();
  const isValid = email.length <= 254 && /^[\w%+'-]+(\.[\w%+'-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/.test(email);
  return isValid ? { value: email } : { problem: 'email' };
}

export function readSignInCode(text) {
  const code = plainText(text).replace(/[\s-]/g, '');
  return /^\d{6}$/.test(code) ? { value: code } : { problem: 'code' };
}
