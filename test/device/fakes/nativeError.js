/** What a rejected native promise turns into. */
export function nativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}
