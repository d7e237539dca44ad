import { decodeUtf8 } from '../utf8';
import type { AttachmentMime } from './attachment';

/** The number of bytes examined at each end of a file. */
const SAMPLE_BYTE_COUNT = 8_192;

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Matches the `ftyp` box name and the major brand, at bytes 4 to 11. */
const HEIC_PATTERN = /^ftyp(hei[cxms]|hev[cxms]|m[is]f1)$/;
const PDF_PATTERN = /^\s*%PDF-/;

const XML_DECLARATION_PATTERN = /^\s*<\?xml\s/;
/** Matches the leading processing instructions, comments and document type. The sticky flag keeps it linear. */
const XML_PROLOG_PATTERN = /\s*(<\?.*?\?>|<!--.*?-->|<!DOCTYPE[^[>]*(\[.*?\]\s*)?>)/gisy;
const XML_ROOT_PATTERN = /^\s*<([a-z_][\w.:-]*)[\s/>]/i;
/** Documents that a viewer runs as a page, even under an XML declaration. */
const WEB_DOCUMENT_ROOT_PATTERN = /^(\w+:)?(html|svg)$/i;
const HTML_DOCTYPE_PATTERN = /^\s*<!DOCTYPE\s+html/i;
const HTML_FRAGMENT_ROOT_PATTERN =
  /^(a|article|b|body|center|div|font|form|h[1-6]|head|iframe|main|[ou]l|p|pre|script|section|span|style|table|title)$/i;

function hasSignature(content: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => content[index] === byte);
}

/** Markup is ASCII, so without the other bytes it reads the same in UTF-8, UTF-16 and Latin-1, with or without a BOM. */
function extractAscii(bytes: Uint8Array): string {
  return decodeUtf8(bytes.filter(byte => byte > 0 && byte < 0x80));
}

function isXmlDocument(head: string, tail: string): boolean {
  const rootName = XML_ROOT_PATTERN.exec(head.replace(XML_PROLOG_PATTERN, ''))?.[1];
  if (!rootName || WEB_DOCUMENT_ROOT_PATTERN.test(rootName) || HTML_DOCTYPE_PATTERN.test(head)) {
    return false;
  }
  return (
    XML_DECLARATION_PATTERN.test(head) ||
    (!HTML_FRAGMENT_ROOT_PATTERN.test(rootName) && tail.includes(`</${rootName}`))
  );
}

/** Returns the type of `content`, or null when it is unknown. HEIC is recognized so that its refusal can be explained. */
export function detectFileType(content: Uint8Array): AttachmentMime | 'image/heic' | null {
  if (hasSignature(content, JPEG_SIGNATURE)) {
    return 'image/jpeg';
  }
  if (hasSignature(content, PNG_SIGNATURE)) {
    return 'image/png';
  }
  if (HEIC_PATTERN.test(extractAscii(content.subarray(4, 12)))) {
    return 'image/heic';
  }
  const head = extractAscii(content.subarray(0, SAMPLE_BYTE_COUNT));
  if (PDF_PATTERN.test(head)) {
    return 'application/pdf';
  }
  const tail = extractAscii(content.subarray(-SAMPLE_BYTE_COUNT));
  return isXmlDocument(head, tail) ? 'application/xml' : null;
}
