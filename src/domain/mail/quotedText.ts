const MAX_ATTRIBUTION_LENGTH = 400;

/** "On …, Elif wrote:" in English, Turkish and French. */
const ATTRIBUTION_PATTERN = /(wrote|yazdı|a écrit)\s*:\s*$/i;
/** Outlook quotes without markers, under a rule or a copy of the headers. */
const ORIGINAL_MESSAGE_PATTERN = /^-{2,}\s*(original message|özgün ileti|orijinal mesaj|message d['’]origine)/i;
const HEADER_COPY_PATTERN = /^(from|kimden|gönderen|de)\s*:.*\n(sent|gönderildi|gönderilme tarihi|envoyé)\s*:/i;

const isBlank = (line: string | undefined) => !line?.trim();

function findOutlookQuoteIndex(lines: string[]): number {
  return lines.findIndex(
    (line, index) =>
      ORIGINAL_MESSAGE_PATTERN.test(line.replace('İ', 'i')) || HEADER_COPY_PATTERN.test(`${line}\n${lines[index + 1]}`),
  );
}

/** Finds the trailing run of `>` lines, with the attribution above it. Quotes between answers are left alone. */
function findTrailingQuoteIndex(lines: string[]): number {
  const lastOwnIndex = lines.findLastIndex((line) => !isBlank(line) && !line.startsWith('>'));
  if (lines.slice(lastOwnIndex + 1).every(isBlank)) return -1;

  // Mail programs wrap a long attribution onto a second line.
  const paragraphIndex = lines.slice(0, lastOwnIndex + 1).findLastIndex(isBlank) + 1;
  const isWrapped = lastOwnIndex - paragraphIndex === 1 && /\d{4}/.test(lines[paragraphIndex] ?? '');
  const attributionIndex = isWrapped ? paragraphIndex : lastOwnIndex;
  const attribution = lines.slice(attributionIndex, lastOwnIndex + 1).join(' ');
  return attribution.length <= MAX_ATTRIBUTION_LENGTH && ATTRIBUTION_PATTERN.test(attribution)
    ? attributionIndex
    : lastOwnIndex + 1;
}

/** Separates a message's own text from the earlier messages that it quotes. A message that only quotes is not folded. */
export function splitQuotedText(body: string): { text: string; quotedText: string } {
  const lines = body.trim().split(/\r?\n/);
  const quoteIndex = Math.min(
    lines.length,
    ...[findOutlookQuoteIndex(lines), findTrailingQuoteIndex(lines)].filter((index) => index > 0),
  );
  return { text: lines.slice(0, quoteIndex).join('\n').trim(), quotedText: lines.slice(quoteIndex).join('\n').trim() };
}
