const TEXT_SCALE = 1.3;
const MAX_NAME_LENGTH = 120;

const padName = words => words.padEnd(MAX_NAME_LENGTH, words).slice(0, MAX_NAME_LENGTH);

const SPACED_NAME = padName('Uluslararası Dış Ticaret Мемлекеттік Məhdud Məsuliyyətli Cəmiyyəti ');
const UNSPACED_NAME = padName('MuvaffakiyetsizleştiriciWЖ');

export const LONG_NAMES = [SPACED_NAME, UNSPACED_NAME];

/** Runs in the page. Enlarges text as the phone's setting does, which leaves icons as they are. */
function scaleText(scale) {
  const sizes = [...document.querySelectorAll('[dir], span, input, textarea')]
    .map(element => ({ element, style: getComputedStyle(element) }))
    .filter(({ element, style }) => !element.closest('svg') && style.fontFamily.includes('Inter'))
    .map(({ element, style }) => ({
      element,
      cssText: element.style.cssText,
      fontSize: parseFloat(style.fontSize),
      lineHeight: parseFloat(style.lineHeight),
    }));
  for (const { element, fontSize, lineHeight } of sizes) {
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = lineHeight ? `${lineHeight * scale}px` : '';
  }
  return () => sizes.forEach(({ element, cssText }) => (element.style.cssText = cssText));
}

/** Runs in the page. Shows `replacement` wherever the screen shows one of `names`. */
function replaceNames({ names, replacement }) {
  const alternatives = names
    .sort((first, second) => second.length - first.length)
    .map(name => name.replace(/[^\p{L}\d ]/gu, '.'));
  const pattern = new RegExp(`(?<!\\p{L})(${alternatives.join('|') || '$^'})(?!\\p{L})`, 'gu');
  const originalTexts = new Map();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    originalTexts.set(node, node.data);
    node.data = node.data.replace(pattern, replacement);
  }
  return () => originalTexts.forEach((text, node) => (node.data = text));
}

/** Each changes a loaded page, and resolves a handle to the function that restores it. */
export const STRESS_CASES = {
  'large-text': page => page.evaluateHandle(scaleText, TEXT_SCALE),
  'long-names': (page, names) =>
    page.evaluateHandle(replaceNames, { names, replacement: SPACED_NAME }),
  'unspaced-names': (page, names) =>
    page.evaluateHandle(replaceNames, { names, replacement: UNSPACED_NAME }),
};
