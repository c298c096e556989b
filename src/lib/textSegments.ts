import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  /** The http(s) address that the text links to, or null for plain text. */
  url: string | null;
}

/** A bare domain is not a link: `invoice.zip` and a sentence with no space after its period both look like one. */
const LINK_PREFIX_PATTERN = /^(https?:\/\/|www\.)/i;

/** Splits `text` into plain text and web links. Joined, the segments are `text` again. */
export function splitTextSegments(text: string): TextSegment[] {
  return tokenize(text).map((token) => ({
    text: token.toString(),
    url: token.t === 'url' && LINK_PREFIX_PATTERN.test(token.toString()) ? token.toHref('https') : null,
  }));
}
