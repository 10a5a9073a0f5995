// The file library's own UTF-8 mode converts in JavaScript, over ten times slower than these built-ins.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

const SURROGATES = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

/** Half a surrogate pair has no UTF-8 form, so it becomes U+FFFD. */
export function textToBase64(text: string): string {
  const wellFormed = text.replace(
    SURROGATES,
    (_, pair?: string) => pair ?? '\uFFFD',
  );
  return btoa(unescape(encodeURIComponent(wellFormed)));
}

/** Throws a `URIError` for bytes that aren't UTF-8. */
export function base64ToText(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}
