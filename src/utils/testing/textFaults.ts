// What is wrong with how the words on a page are laid out. Each word is measured where the browser drew it.

/** A script for the page, as text, so that no compiler adds helpers that the page lacks.
 * A text with one of these names in it may be shortened, and a name's long words may break.
 */
export const textFaults = (longNames: readonly string[]) => String.raw`(() => {
  const names = ${JSON.stringify(longNames)};
  const longWords = names.flatMap((name) => name.split(' ')).filter(({ length }) => length > 10);
  const faults = new Set();
  const report = (fault, { textContent }) => faults.add(fault + ': ' + textContent.trim().slice(0, 80));
  const around = (element) => (element ? [element, ...around(element.parentElement)] : []);
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const fillsWindow = ({ offsetWidth, offsetHeight }) => offsetWidth >= innerWidth && offsetHeight >= innerHeight;
  const drawn = [];

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode()); ) {
    if (!node.parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    const boxes = around(node.parentElement).map((element) => ({ element, style: getComputedStyle(element) }));
    const block = boxes.find(({ style }) => style.display !== 'inline').element;
    // Words for screen readers alone.
    if (block.offsetWidth <= 1 && block.offsetHeight <= 1) continue;
    // Words are neighbours only if they scroll together, on the same screen or sheet.
    const last = boxes.findIndex(({ element, style }) =>
      scrolls(style.overflowX) || scrolls(style.overflowY) || fillsWindow(element));
    const { element: layer, style: layerStyle } = boxes.at(last);
    const frames = boxes.slice(0, last)
      .filter(({ element, style }) => style.overflowX === 'hidden' || element.matches('button, [role=radio], [role=checkbox]'))
      .map(({ element }) => element.getBoundingClientRect());
    if (!scrolls(layerStyle.overflowX) && !scrolls(layerStyle.overflowY)) frames.push(layer.getBoundingClientRect());
    if (scrolls(layerStyle.overflowY) && layer.clientHeight < Math.min(96, layer.scrollHeight - 1))
      report('no room to scroll', layer);
    const hasName = names.some((name) => block.textContent.includes(name));

    // A line may end after a hyphen, a dash or a slash.
    for (const { 0: word, index } of node.data.matchAll(/[^\s\u00ad\u200b\/–—-]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      // The middle half of each piece, since a font's box is taller than its letters.
      const pieces = [...range.getClientRects()].filter(({ width }) => width > 0).map(({ left, right, top, height }) =>
        ({ left, right, top: top + height / 4, bottom: top + (height * 3) / 4, block, layer }));
      const isCut = pieces.some((piece) => frames.some((frame) =>
        piece.left < frame.left - 1 || piece.right > frame.right + 1 || piece.top < frame.top || piece.bottom > frame.bottom));
      if (isCut && !hasName) report('cut short', block);
      if (pieces.some(({ top }) => top > pieces[0].bottom) && !longWords.some((each) => word.includes(each)))
        report('broken in "' + word + '"', block);
      if (!isCut) drawn.push(...pieces);
    }
  }

  for (const [at, one] of drawn.entries()) {
    const other = drawn.slice(at).find((each) => each.layer === one.layer && each.block !== one.block &&
      each.left < one.right + 1 && one.left < each.right + 1 && each.top < one.bottom && one.top < each.bottom);
    if (other) report('overlaps "' + other.block.textContent.slice(0, 40) + '"', one.block);
  }

  const pen = new OffscreenCanvas(1, 1).getContext('2d');
  for (const input of document.querySelectorAll('input:placeholder-shown')) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    pen.font = font;
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    if (input.checkVisibility() && pen.measureText(input.placeholder).width > room)
      report('cut short', { textContent: input.placeholder });
  }
  return [...faults];
})()`;
