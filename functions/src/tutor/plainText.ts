const MARKUP_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // Control and format characters, which could also hide a fret number from the filter.
  [/(?![\n\t])[\p{Cc}\p{Cf}]/gu, ''],
  [/<(think|thinking|thought|tool_call|script|style)\b[^>]*>[\s\S]*?(?:<\/\1>|$)/gi, ''],
  [/<br\s*\/?>|<\/(?:p|li|div|tr)>/gi, '\n'],
  [/<\/?[a-z|][^<>]*>/gi, ''],
  // A code block or a table is never speakable prose, and usually holds tab.
  [/```[\s\S]*?(?:```|$)/g, ''],
  [/^[ \t]*\|.*\|[ \t]*$/gm, ''],
  [/!\[[^[\]\n]*\]\([^()\n]*\)/g, ''],
  [/\[([^[\]\n]*)\]\([^()\n]*\)/g, '$1'],
  [/\bhttps?:\/\/\S*[^\s.,!?)]/gi, ''],
  [/^[ \t]*(?:[-*_][ \t]*){3,}$/gm, ''],
  [/^[ \t]*(?:(?:#{1,6}|>|[-*+•]|\d{1,2}[.)])[ \t]+)+/gm, ''],
  [/[*`]+|~~/g, ''],
  [/(?<![\p{L}\p{N}])_+|_+(?![\p{L}\p{N}])/gu, ''],
  [/\p{Emoji_Presentation}|\p{Extended_Pictographic}\uFE0F/gu, ''],
  [/[^\S\n]+/g, ' '],
  [/ ?\n\s*/g, '\n'],
];

/** Reduces model output to plain text: no Markdown, HTML, links, emoji or reasoning blocks. */
export function toPlainText(modelOutput: string): string {
  return MARKUP_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    modelOutput,
  ).trim();
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Shortens `text` to `maxLength` UTF-16 units, at a word boundary if there is one. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const spaceIndex = text.lastIndexOf(' ', maxLength - 1);
  const endIndex = spaceIndex > maxLength / 2 ? spaceIndex : maxLength - 1;
  return `${text.slice(0, endIndex).replace(/[\uD800-\uDBFF]$|[\s,;:.]+$/, '')}…`;
}

/** Returns the words of `text` in lower case, for comparisons that ignore punctuation. */
export function normalizeWords(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/♯/g, '#')
    .replace(/♭/g, 'b')
    .replace(/[^\p{L}\p{M}\p{N}#]+/gu, ' ')
    .trim();
}
