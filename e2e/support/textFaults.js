/**
 * Runs in the page. Names each visible text that is cut off or lies over another, and each word that
 * is split between lines with no hyphen.
 */
export const findTextFaults = () => {
  const SLACK = 1.5;
  // Letters that belong on one line. A hyphen, soft or hard, ends them, and Chinese, Japanese and
  // Korean may break between any two characters.
  const UNBROKEN = /(?:(?![\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{scx=Hang}])[\p{L}\p{M}\p{N}])+/gu;
  const scope =
    document.querySelector('[role="dialog"], [aria-modal]') ?? document.getElementById('root');
  const scrolls = (element, axis) =>
    /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const boxesOf = (node, start, length) => {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, start + length);
    return [...range.getClientRects()];
  };
  const faults = [];
  const lines = [];

  const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const text = node.textContent.trim();
    const holder = node.parentElement;
    if (!text || holder.closest('svg, [data-testid^="cell-"]')) continue;
    for (const word of node.textContent.matchAll(UNBROKEN)) {
      // The last box of each: after a soft hyphen, the first is the hyphen on the line above.
      const first = boxesOf(node, word.index, 1).at(-1);
      const last = boxesOf(node, word.index, word[0].length).at(-1);
      if (first && last.top - first.top > first.height / 2) faults.push(`split: ${word[0]}`);
    }
    // Word by word, since a space may hang past the end of its line.
    const boxes = [...node.textContent.matchAll(/\S+/g)].flatMap((word) =>
      boxesOf(node, word.index, word[0].length),
    );
    const halfLine = parseFloat(getComputedStyle(holder).fontSize) * 0.4;

    for (const { left, right, top, bottom, width } of boxes) {
      if (width < 2 * SLACK) continue;
      // The letters' own band: a font's box is taller than its line.
      const middle = (top + bottom) / 2;
      const line = { node, text, left, right, top: middle - halfLine, bottom: middle + halfLine };
      const free = { X: false, Y: false };
      for (let box = holder.parentElement; box; box = box.parentElement) {
        if (
          box.matches('[role="button"], [role="radio"]') ||
          getComputedStyle(box).overflow !== 'visible'
        ) {
          const edge = box.getBoundingClientRect();
          free.X ||= scrolls(box, 'X');
          free.Y ||= scrolls(box, 'Y');
          if (free.X || free.Y) line.scroller ??= box;
          const outX = left < edge.left - SLACK || right > edge.right + SLACK;
          const outY = line.top < edge.top - SLACK || line.bottom > edge.bottom + SLACK;
          if ((outX && !free.X) || (outY && !free.Y)) faults.push(`cut off: ${text}`);
        }
        if (getComputedStyle(box).position === 'fixed') break;
      }
      lines.push(line);
    }
  }

  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;
  for (const [index, a] of lines.entries()) {
    for (const b of lines.slice(index + 1)) {
      if (a.node !== b.node && a.scroller === b.scroller && overlap(a, b)) {
        faults.push(`overlap: ${a.text} / ${b.text}`);
      }
    }
  }
  return [...new Set(faults)];
};
