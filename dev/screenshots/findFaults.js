/**
 * Returns the layout and text faults of the current screen. It runs in the page, so it can use
 * nothing from this module's scope.
 *
 * @param {string[]} recordTexts Texts from the API, which a screen may shorten with an ellipsis.
 * @returns {{kind: string, text: string}[]}
 */
export function findFaults(recordTexts) {
  const TOLERANCE_PX = 1.5;
  const ICON_GLYPHS = /[\u{F0000}-\u{FFFFD}]/gu;
  const RAW_TEXT = /^[a-z]+(\.[a-zA-Z_]+)+$|\{\{|\b(undefined|null|NaN)\b|\[object /;
  const CONTROLS =
    'input:not([type=file]), textarea, button, a, [role=button], [role=link], [role=tab], ' +
    '[role=switch], [role=checkbox], [role=radio], [role=menuitem]';

  const faults = [];
  const addFault = (kind, text) => faults.push({ kind, text: text.slice(0, 80) });
  const getText = element => element.textContent.replace(ICON_GLYPHS, '').trim();
  const isShown = element => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const isRecordText = text => recordTexts.some(recordText => text.includes(recordText));

  function isTruncated({ scrollWidth, clientWidth, scrollHeight, clientHeight }, style) {
    const isTooTall = scrollHeight > clientHeight + parseFloat(style.fontSize) / 2;
    return style.overflowX !== 'visible' && (scrollWidth > clientWidth || isTooTall);
  }

  /** Whether the text leaves the screen or a card, button or other box that is drawn around it. */
  function isOverflowing(element) {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    let isScrolledVertically = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (style.overflowX === 'auto') {
        return false;
      }
      isScrolledVertically ||= style.overflowY === 'auto';
      const isDrawn = style.overflowX === 'hidden' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const box = parent.getBoundingClientRect();
      const excessX = Math.max(box.left - left, right - box.right);
      const excessY = isScrolledVertically ? 0 : Math.max(box.top - top, bottom - box.bottom);
      if (isDrawn && box.height > 0 && Math.max(excessX, excessY) > TOLERANCE_PX) {
        return true;
      }
    }
    return false;
  }

  function findBrokenWord(element) {
    const range = document.createRange();
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (const { 0: word, index } of walker.currentNode.data.matchAll(/[\p{L}\d.,]{2,30}/gu)) {
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        if (new Set([...range.getClientRects()].map(rect => rect.top)).size > 1) {
          return word;
        }
      }
    }
    return null;
  }

  function checkText(element) {
    const text = getText(element);
    const isFromRecord = isRecordText(text);
    if (!isFromRecord && RAW_TEXT.test(text)) {
      addFault('raw text', text);
    }
    if (element.clientWidth < 8 && text.length > 2) {
      addFault('collapsed', text);
    } else if (!isFromRecord && isTruncated(element, getComputedStyle(element))) {
      addFault('truncated', text);
    } else if (isOverflowing(element)) {
      addFault('overflow', text);
    } else if (!isFromRecord && findBrokenWord(element)) {
      addFault('broken word', text);
    }
  }

  function checkPlaceholder(input) {
    const style = getComputedStyle(input);
    const canvas = new OffscreenCanvas(1, 1).getContext('2d');
    canvas.font = `${style.fontSize} ${style.fontFamily}`;
    const padding = parseFloat(style.paddingLeft) + parseFloat(style.paddingRight);
    if (canvas.measureText(input.placeholder).width > input.clientWidth - padding) {
      addFault('truncated placeholder', input.placeholder);
    }
  }

  function checkControl(control) {
    if (!control.ariaLabel && !control.hasAttribute('aria-labelledby') && !getText(control)) {
      addFault('unnamed control', control.outerHTML);
    }
    if (RAW_TEXT.test(control.ariaLabel ?? '') && !isRecordText(control.ariaLabel)) {
      addFault('raw text', control.ariaLabel);
    }
  }

  const findShown = selector => [...document.querySelectorAll(selector)].filter(isShown);
  findShown('[dir=auto]:not(input, textarea)').filter(getText).forEach(checkText);
  findShown('input:placeholder-shown').forEach(checkPlaceholder);
  findShown(CONTROLS).forEach(checkControl);
  return faults;
}
