const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Trusted markup. Plain strings are always treated as text. */
export interface Markup {
  source: string;
}

type Interpolation = string | Markup | Markup[];

function serializeValue(value: Interpolation): string {
  if (typeof value === 'string')
    return value.replace(/[&<>"']/g, character => ENTITIES[character] ?? '');
  return Array.isArray(value)
    ? value.map(serializeValue).join('')
    : value.source;
}

/** Template tag that escapes every interpolated string. */
export function html(
  literals: TemplateStringsArray,
  ...values: Interpolation[]
): Markup {
  return {
    source: String.raw({ raw: literals }, ...values.map(serializeValue)),
  };
}
