/** The person in front of the system's sheets, who gives the same answer until told otherwise. */
export function createUser() {
  return {
    /** 'accept', 'cancel', 'wait' (the sheet stays open) or 'fail' (the system reports an error). */
    answer: 'accept',
    /** What the file picker returns: `{ name, content, hidesSize? }`. */
    file: null,
    /** The `Date` chosen in Android's date or time dialog. */
    date: null,
    /** All that left the app: `{ via, text, name?, mimeType? }`. */
    received: [],
  };
}

export function never() {
  return new Promise(() => {});
}
