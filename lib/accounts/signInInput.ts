export const CODE_LENGTH = 6;

const EMAIL_PATTERN = /^[^@]+@[^@.]+(\.[^@.]+)+$/;

export function normalizeEmail(text: string): string {
  return text.replace(/\s/g, '').toLowerCase();
}

export function validateEmail(text: string): true | string {
  return EMAIL_PATTERN.test(normalizeEmail(text)) || 'Enter an e-mail like name@example.com.';
}

/** Keeps the digits of a typed or pasted code, such as `123 456`. */
export function normalizeCode(text: string): string {
  return text.replace(/\D/g, '');
}

export function validateCode(text: string): true | string {
  return normalizeCode(text).length === CODE_LENGTH || 'Enter the 6 digits from the e-mail.';
}
