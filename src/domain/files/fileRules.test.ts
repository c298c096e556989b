import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contentTypeSchema, findFileRefusal, isImageType, MAX_FILE_BYTES, normalizeFileName } from './fileRules';

const encodeBytes = (text: string) => Uint8Array.from(text, (character) => character.charCodeAt(0));

test.each(['invoice.pdf.exe', 'SETUP.MSI', 'run.bat. ', 'invoice\u202efdp.exe', 'app.e\u200bxe', 'C:\\tmp\\a.apk'])(
  '%j is refused by its name',
  (fileName) => {
    expect(findFileRefusal({ fileName, bytes: 1 })).toBe('executable_name');
  },
);

test.each(['Fiyat listesi (Şubat).PDF', 'exe', 'setup.exe.txt', 'lodosofis.com teklif.docx'])(
  '%j is accepted',
  (fileName) => {
    expect(findFileRefusal({ fileName, bytes: 1 })).toBeNull();
  },
);

test.each(['MZ\x90\0\x03\0', '\x7fELF\x02', '\xcf\xfa\xed\xfe', '#!/bin/sh', 'dex\n035\0'])(
  'content that starts with %j is refused',
  (content) => {
    expect(findFileRefusal({ fileName: 'a.pdf', bytes: 9, leadingBytes: encodeBytes(content) })).toBe(
      'executable_content',
    );
  },
);

test.each(['%PDF-1.7', '\x89PNG\r\n\x1a\n\0', 'MZ-100;Masa;1250,50', 'M'])(
  'content that starts with %j is accepted',
  (content) => {
    expect(findFileRefusal({ fileName: 'a.csv', bytes: 9, leadingBytes: encodeBytes(content) })).toBeNull();
  },
);

test.each([
  [0, 'empty'],
  [MAX_FILE_BYTES, null],
  [MAX_FILE_BYTES + 1, 'too_large'],
])('a size of %i bytes gives %s', (bytes, expected) => {
  expect(findFileRefusal({ fileName: 'a.pdf', bytes })).toBe(expected);
});

test('a decomposed name, as macOS saves it, equals the composed one', () => {
  expect(normalizeFileName('Şubat.pdf'.normalize('NFD'))).toBe('Şubat.pdf');
});

test('a normalized name is stable and has no separator or line break', () => {
  const unit = fc.oneof(fc.constantFrom(...'./\\ \n\u202e\u0301a'), fc.string({ unit: 'binary', maxLength: 1 }));
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const fileName = normalizeFileName(text);
      expect(fileName).not.toMatch(/[/\\\r\n]/);
      expect(normalizeFileName(fileName)).toBe(fileName);
    }),
  );
});

test.each([
  ['Text/CSV; charset=utf-8', 'text/csv'],
  ['', 'application/octet-stream'],
  [undefined, 'application/octet-stream'],
])('the content type %j is read as %s', (contentType, expected) => {
  expect(contentTypeSchema.parse(contentType)).toBe(expected);
});

test('an SVG is not shown as an image', () => {
  expect(['image/png', 'image/svg+xml', null].map(isImageType)).toEqual([true, false, false]);
});
