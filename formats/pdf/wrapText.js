// Absorbs the rounding error of summed widths, so that text fits a box that was measured for it.
const WIDTH_TOLERANCE = 0.001;

function splitWord(word, maxWidth, measureText) {
  if (measureText(word) <= maxWidth) return [word];

  const parts = [''];
  let partWidth = 0;
  for (const character of word) {
    const characterWidth = measureText(character);
    if (partWidth > 0 && partWidth + characterWidth > maxWidth) {
      parts.push('');
      partWidth = 0;
    }
    parts[parts.length - 1] += character;
    partWidth += characterWidth;
  }
  return parts;
}

function wrapParagraph(paragraph, maxWidth, measureText) {
  if (measureText(paragraph) <= maxWidth) return [paragraph];

  const words = paragraph.split(/[ \t]+/).flatMap((word) => splitWord(word, maxWidth, measureText));
  const spaceWidth = measureText(' ');
  const lines = [];
  let lineWidth = Infinity;
  for (const word of words) {
    const wordWidth = measureText(word);
    if (lineWidth + spaceWidth + wordWidth <= maxWidth) {
      lines[lines.length - 1] += ` ${word}`;
      lineWidth += spaceWidth + wordWidth;
    } else {
      lines.push(word);
      lineWidth = wordWidth;
    }
  }
  return lines;
}

/**
 * Breaks text at its line breaks and spaces, and inside a word that is wider than a line.
 *
 * @param {string} text
 * @param {number} maxWidth
 * @param {(text: string) => number} measureText - in the unit of `maxWidth`
 * @returns {string[]} at least one line
 */
export function wrapText(text, maxWidth, measureText) {
  const paragraphs = text.split(/\r\n|[\n\r\u2028\u2029]/);
  return paragraphs.flatMap((paragraph) => wrapParagraph(paragraph, maxWidth + WIDTH_TOLERANCE, measureText));
}
