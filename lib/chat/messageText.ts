export const MAX_MESSAGE_LENGTH = 2000;

/** Counts code points after trimming, as the server does. */
export function countMessageCharacters(text: string): number {
  return [...text.trim()].length;
}

export function validateMessage(
  text: string,
  hasImage: boolean,
): 'empty_message' | 'message_too_long' | null {
  const characterCount = countMessageCharacters(text);
  if (characterCount > MAX_MESSAGE_LENGTH) return 'message_too_long';
  return characterCount === 0 && !hasImage ? 'empty_message' : null;
}
