import { isUtf8 } from 'node:buffer';
import { setImmediate } from 'node:timers/promises';
import { ApiError } from '@orilla/contract/errors';
import { SaxesParser } from 'saxes';

const CHUNK_BYTES = 64 * 1024;
const MAX_DEPTH = 40;
const MAX_BUFFERED_ELEMENT_COUNT = 2_000_000;
const MAX_TEXT_LENGTH = 10_000;

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  text: string;
  /** The `Ccy` attribute, the only one that ISO 20022 messages use. */
  currency: string | undefined;
  line: number;
  children: XmlElement[];
}

export type ElementHandlers = Record<string, (element: XmlElement) => void>;

export function createFileError(message: string, line?: number): ApiError {
  return new ApiError(
    'invalid_request',
    line ? `Line ${line}: ${message}` : message,
  );
}

function createParser(handlers: ElementHandlers): SaxesParser {
  const parser = new SaxesParser({ xmlns: false, position: false });
  const openElements: { element: XmlElement; precedingCount: number }[] = [];
  let bufferedCount = 0;

  function rejectFile(message: string): never {
    throw createFileError(message, parser.line);
  }
  function appendText(text: string): void {
    const element = openElements.at(-1)?.element;
    if (element?.children.length === 0) {
      element.text += text;
      if (element.text.length > MAX_TEXT_LENGTH) {
        rejectFile(
          `<${element.name}> has more than ${MAX_TEXT_LENGTH} characters`,
        );
      }
    }
  }

  parser.on('error', error =>
    rejectFile(`the file is not well-formed XML (${error.message})`),
  );
  parser.on('doctype', () =>
    rejectFile('DOCTYPE and entity declarations are not allowed'),
  );
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name, attributes }) => {
    if (openElements.length >= MAX_DEPTH) {
      rejectFile(`elements are nested more than ${MAX_DEPTH} deep`);
    }
    if (bufferedCount >= MAX_BUFFERED_ELEMENT_COUNT) {
      rejectFile(
        `one entry has more than ${MAX_BUFFERED_ELEMENT_COUNT} elements`,
      );
    }
    const element = {
      name: name.slice(name.indexOf(':') + 1),
      text: '',
      currency: attributes.Ccy,
      line: parser.line,
      children: [],
    };
    openElements.push({ element, precedingCount: bufferedCount++ });
  });
  parser.on('closetag', () => {
    const { element, precedingCount } = openElements.pop()!;
    if (Object.hasOwn(handlers, element.name)) {
      bufferedCount = precedingCount;
      handlers[element.name]!(element);
    } else {
      openElements.at(-1)?.element.children.push(element);
    }
  });
  return parser;
}

/**
 * Passes each element that has a handler to it when it closes, and leaves it out of its parent,
 * so that a large file is never one tree. Yields to the event loop between chunks.
 */
export async function readXml(
  content: Buffer,
  handlers: ElementHandlers,
): Promise<void> {
  if (content.length === 0) {
    throw createFileError('The file is empty');
  }
  if (!isUtf8(content)) {
    throw createFileError(
      'The file is not UTF-8 text, which ISO 20022 requires. Use the XML file as the bank wrote it, not a PDF or a ZIP archive',
    );
  }
  const parser = createParser(handlers);
  const decoder = new TextDecoder();
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    const chunk = content.subarray(offset, offset + CHUNK_BYTES);
    parser.write(decoder.decode(chunk, { stream: true }));
    await setImmediate();
  }
  parser.close();
}

/** `path` names descendants of `parent`, as in `Acct/Id/IBAN`. */
export function findElements(parent: XmlElement, path: string): XmlElement[] {
  let elements = [parent];
  for (const name of path.split('/')) {
    elements = elements.flatMap(({ children }) =>
      children.filter(child => child.name === name),
    );
  }
  return elements;
}

/** Returns the first element at the first of `paths` that has one. */
export function findElement(
  parent: XmlElement,
  ...paths: string[]
): XmlElement | undefined {
  return paths.flatMap(path => findElements(parent, path))[0];
}

export function requireElement(
  parent: XmlElement,
  ...paths: string[]
): XmlElement {
  const element = findElement(parent, ...paths);
  if (!element) {
    throw createFileError(`<${parent.name}> has no <${paths[0]}>`, parent.line);
  }
  return element;
}

export function getText({ text }: XmlElement): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function findText(
  parent: XmlElement,
  ...paths: string[]
): string | undefined {
  const element = findElement(parent, ...paths);
  return (element && getText(element)) || undefined;
}
