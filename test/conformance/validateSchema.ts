import { readFileSync } from 'node:fs';
import { XmlDocument, XsdValidator } from 'libxml2-wasm';
import { getDataPath } from './dataFiles';

/** Throws unless `content` is valid in the ISO 20022 schema `version`, such as `pain.001.001.09`. */
export function validateSchema(content: Buffer, version: string): void {
  const schema = XmlDocument.fromBuffer(
    readFileSync(getDataPath(`sepa/xsd/${version}.xsd`)),
  );
  const validator = XsdValidator.fromDoc(schema);
  const document = XmlDocument.fromBuffer(content);
  try {
    validator.validate(document);
  } finally {
    [document, validator, schema].forEach(resource => resource.dispose());
  }
}
