import { readFileSync } from 'node:fs';
import { create as parseFont, type Font } from 'fontkit';
import { resolveServerPath } from '../paths';

export const REGULAR_FONT = resolveServerPath(
  '../assets/fonts/Inter-Regular.ttf',
);
export const SEMIBOLD_FONT = resolveServerPath(
  '../assets/fonts/Inter-SemiBold.ttf',
);

/** Smallest first, because each is read only when those before it lack a character. */
const FALLBACK_FONTS = [
  'NotoSansHebrew-Regular.woff',
  'NotoSansThai-Regular.woff',
  'NotoSansDevanagari-Regular.woff',
  'NotoSansArabic-Regular.woff',
  'NotoSansKR-Regular.woff',
  'NotoSansSC-Regular.ttf',
].map(fileName => resolveServerPath(`fonts/${fileName}`));

const INVISIBLE_PATTERN = /[\n\p{Default_Ignorable_Code_Point}]/gu;

const charactersByFont = new Map<string, Set<string>>();
const sharedFonts = new Map<string, Font>();

function readFont(font: string): Font {
  return parseFont(readFileSync(font)) as Font;
}

/** Given a path, PDFKit would parse Inter for each document, which costs more than drawing it. */
export function registerSharedFonts(pdf: PDFKit.PDFDocument): void {
  for (const font of [REGULAR_FONT, SEMIBOLD_FONT]) {
    const parsedFont = sharedFonts.get(font) ?? readFont(font);
    sharedFonts.set(font, parsedFont);
    // @ts-expect-error PDFKit accepts a parsed font, which @types/pdfkit does not declare.
    pdf.registerFont(font, parsedFont);
  }
}

function getCharacters(font: string): Set<string> {
  let characters = charactersByFont.get(font);
  if (!characters) {
    const { characterSet } = readFont(font);
    characters = new Set(characterSet.map(code => String.fromCodePoint(code)));
    charactersByFont.set(font, characters);
  }
  return characters;
}

export function hasGlyphs(font: string, text: string): boolean {
  const characters = getCharacters(font);
  return [...text.replace(INVISIBLE_PATTERN, '')].every(character =>
    characters.has(character),
  );
}

/** Returns the path of the first font that can draw all of `text`. */
export function findFont(
  preferredFont: string,
  text: string,
): string | undefined {
  return [preferredFont, ...FALLBACK_FONTS].find(font => hasGlyphs(font, text));
}
