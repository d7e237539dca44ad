import { detectFileType } from './detectFileType';

const DECLARATION = '<?xml version="1.0"?>';
const INVOICE =
  '<nfeProc xmlns="http://www.portalfiscal.inf.br/nfe" versao="4.00"><xNome>Conceição</xNome></nfeProc>';
const BOM = '\uFEFF';

test.each([
  ['application/pdf', '%PDF-1.4\n%\xE2\xE3'],
  ['application/pdf', '\xEF\xBB\xBF\r\n%PDF-1.7'],
  ['image/jpeg', '\xFF\xD8\xFF\xE1\x00\x10Exif'],
  ['image/png', '\x89PNG\r\n\x1A\n\x00\x00\x00\rIHDR'],
  ['image/heic', '\x00\x00\x00\x18ftypheic'],
  ['image/heic', '\x00\x00\x00\x1Cftypmif1'],
])('detects %s in %j', (expectedType, content) => {
  expect(detectFileType(Buffer.from(content, 'latin1'))).toBe(expectedType);
});

test.each([
  ['UTF-8', Buffer.from(DECLARATION + INVOICE)],
  ['UTF-8 with a BOM', Buffer.from(BOM + DECLARATION + INVOICE)],
  ['Latin-1', Buffer.from(DECLARATION + INVOICE, 'latin1')],
  ['UTF-16LE with a BOM', Buffer.from(BOM + DECLARATION + INVOICE, 'utf16le')],
  ['UTF-16BE with a BOM', Buffer.from(BOM + INVOICE, 'utf16le').swap16()],
  ['UTF-16LE', Buffer.from(INVOICE, 'utf16le')],
])('detects an NF-e in %s', (_encoding, content) => {
  expect(detectFileType(content)).toBe('application/xml');
});

test.each([
  ['no declaration', INVOICE],
  ['leading blank lines', `\r\n\r\n${DECLARATION}\r\n${INVOICE}\r\n`],
  ['a comment that mentions HTML', `<!-- <html> -->\n${INVOICE}`],
  ['a style sheet', `${DECLARATION}<?xml-stylesheet href="danfe.xsl"?>${INVOICE}`],
  ['a document type', '<!DOCTYPE nota [<!ELEMENT nota (#PCDATA)>]><nota>1</nota>'],
  ['a namespace prefix', '<ns2:CompNfse xmlns:ns2="urn:nfse"></ns2:CompNfse>'],
  ['an embedded PDF', '<nota><![CDATA[%PDF-1.4]]></nota>'],
  ['thousands of items', `<NFe>${'<det>1</det>'.repeat(5_000)}</NFe>`],
])('detects XML with %s', (_case, text) => {
  expect(detectFileType(Buffer.from(text))).toBe('application/xml');
});

test.each([
  ['an HTML page', '<!doctype html>\n<html lang="pt"><body>Nota</body></html>'],
  ['upper-case HTML', '<HTML><BODY>Nota</BODY></HTML>'],
  ['a page saved by a browser', '<!-- saved from url=(0014)about:internet --><html></html>'],
  ['HTML without an html element', '<!DOCTYPE html><header>Nota</header>'],
  ['an HTML fragment', '<div><p>Nota</p></div>'],
  ['HTML that starts with a void element', '<meta charset="utf-8"><p>Nota</p>'],
  ['XHTML', `${DECLARATION}<html xmlns="http://www.w3.org/1999/xhtml"></html>`],
  ['SVG', `${DECLARATION}<svg xmlns="http://www.w3.org/2000/svg"></svg>`],
  ['a declaration without a document', DECLARATION],
  ['text that starts with a bracket', '<ME> Conceição & Filhos'],
  ['an unterminated document type', '<!DOCTYPE nota'.padEnd(8_000)],
  ['plain text', 'Comprovante'],
  ['a ZIP archive that holds a PDF', 'PK\x03\x04nota.pdf%PDF-1.4'],
  ['WebP', 'RIFF\x10\x00\x00\x00WEBPVP8 '],
  ['an MP4 video', '\x00\x00\x00\x18ftypmp42'],
])('refuses %s', (_case, text) => {
  expect(detectFileType(Buffer.from(text))).toBeNull();
});
