// These functions run in the page. Each returns descriptions of the offending elements.

export function findSmallTargets() {
  const MIN_SIZE = 43.5;
  const controls = document.querySelectorAll(
    '[role=button], [role=radio], [role=tab], [role=switch], input, textarea',
  );
  return [...controls]
    .filter(control => {
      const { width, height } = control.getBoundingClientRect();
      return control.checkVisibility() && Math.min(width, height) < MIN_SIZE;
    })
    .map(control => control.ariaLabel);
}

/** Text that is wider than its box or the window. An ellipsis or a horizontal scroll view is intended. */
export function findOverflowingText() {
  function isInHorizontalScrollView(element) {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScrollView(element.parentElement)
    );
  }

  return [...document.querySelectorAll('div[dir=auto]')]
    .filter(text => text.checkVisibility() && !isInHorizontalScrollView(text))
    .filter(text => {
      const { left, right } = text.getBoundingClientRect();
      const hasEllipsis = getComputedStyle(text).textOverflow === 'ellipsis';
      const overflowsBox =
        text.scrollWidth > text.clientWidth + 1 && !hasEllipsis;
      return overflowsBox || left < 0 || right > window.innerWidth;
    })
    .map(text => text.textContent);
}

/** Words and amounts that are broken across two lines. */
export function findBrokenWords() {
  const brokenWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    for (const match of walker.currentNode.data.matchAll(
      /[\w$−][\w$,.\u00A0]+/g,
    )) {
      const range = document.createRange();
      range.setStart(walker.currentNode, match.index);
      range.setEnd(walker.currentNode, match.index + match[0].length);
      const lineTops = new Set(
        [...range.getClientRects()].map(rect => rect.top),
      );
      if (lineTops.size > 1) brokenWords.push(match[0]);
    }
  }
  return brokenWords;
}
