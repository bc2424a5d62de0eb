/** HTML that is safe to insert as it is. Only `markup` creates it. */
export interface Markup {
  readonly source: string;
}

type Interpolation = string | number | Markup | Markup[];

/** Escapes text for an element's content or a quoted attribute. */
function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: Interpolation): string {
  if (typeof value === 'string') return escapeText(value);
  if (typeof value === 'number') return String(value);
  return Array.isArray(value) ? value.map(({ source }) => source).join('') : value.source;
}

/** A template tag that escapes every interpolated string, so a member's text cannot add markup. */
export function markup(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  let source = literals[0];
  for (let index = 0; index < values.length; index++) {
    source += serializeValue(values[index]) + literals[index + 1];
  }
  return { source };
}
