import { cleanName, truncateText } from './names';

// File systems allow 255 bytes, and a code point takes at most 4 in UTF-8.
const MAX_BASE_NAME_LENGTH = 62;
const MAX_PART_LENGTH = 34;

// Characters that file systems or file URIs reserve, control characters and direction overrides.
const UNSAFE_CHARACTERS = /[<>:"/\\|?*#%^`[\]{}\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;

function cleanPart(part: string): string {
  const text = cleanName(part)
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  return truncateText(text, MAX_PART_LENGTH);
}

/** Joins `parts`, which may hold any user text, into a name such as "Tallycup - Ana - 2027-01-10.pdf". */
export function createFileName(parts: readonly string[], extension: string): string {
  const baseName = parts.map(cleanPart).filter(Boolean).join(' - ');
  return `${truncateText(baseName, MAX_BASE_NAME_LENGTH)}.${extension}`;
}
