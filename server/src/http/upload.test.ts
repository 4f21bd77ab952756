import { kycRoutes } from '@orilla/contract/kyc';
import {
  buildUploadForm,
  MAX_UPLOAD_FILE_BYTES,
} from '@orilla/contract/upload';
import { afterAll, expect, test } from 'vitest';
import { buildReading } from '../../../test/locations';
import { createTestServer } from '../../../test/server/createTestServer';

const server = await createTestServer();
afterAll(server.close);
const { token } = await server.createHolder();

const FILE = new Blob(['content']);
const FILES = { passport: FILE, selfie: FILE };

async function postUpload(body, contentType?: string) {
  const response = await server.api.inject({
    method: 'POST',
    url: kycRoutes.submitCheck.path,
    headers: {
      authorization: `Bearer ${token}`,
      ...(contentType && { 'content-type': contentType }),
    },
    body,
  });
  return response.json();
}

function buildFormWithBodyText(text) {
  const form = buildUploadForm({}, FILES);
  form.set('body', text);
  return form;
}

test('names a missing file', async () => {
  const form = buildUploadForm(buildReading(), { passport: FILE });

  expect(await postUpload(form)).toMatchObject({
    code: 'invalid_request',
    message: 'body.selfie: A file is required',
  });
});

test('refuses a file over the size limit', async () => {
  const passport = new Blob([Buffer.alloc(MAX_UPLOAD_FILE_BYTES + 1)]);
  const form = buildUploadForm(buildReading(), { ...FILES, passport });

  expect(await postUpload(form)).toMatchObject({ code: 'payload_too_large' });
});

test.each([
  ['no body', undefined, undefined],
  ['a JSON body', buildReading(), undefined],
  ['no boundary', 'text', 'multipart/form-data'],
  [
    'a form that ends inside a file',
    '--b\r\nContent-Disposition: form-data; name="selfie"; filename="a"\r\n\r\nabc',
    'multipart/form-data; boundary=b',
  ],
  ['a body part that is not JSON', buildFormWithBodyText('{'), undefined],
  ['a body part that fails validation', buildFormWithBodyText('{}'), undefined],
  [
    'an extra file',
    buildUploadForm(buildReading(), { ...FILES, extra: FILE }),
    undefined,
  ],
])('refuses %s', async (_name, body, contentType) => {
  expect(await postUpload(body, contentType)).toMatchObject({
    code: 'invalid_request',
  });
});

test('the OpenAPI document describes the form', async () => {
  const { paths } = (await server.api.inject('/openapi.json')).json();
  const { content } = paths['/kyc'].post.requestBody;

  expect(content['multipart/form-data'].schema.properties).toMatchObject({
    passport: { type: 'string', format: 'binary' },
    body: { required: ['location', 'locationConsent'] },
  });
});

test('a finished upload no longer counts towards the memory limit', async () => {
  const file = new Blob([Buffer.alloc(MAX_UPLOAD_FILE_BYTES)]);

  for (let index = 0; index < 3; index++) {
    const form = buildUploadForm(buildReading(), {
      passport: file,
      selfie: file,
    });
    expect(await postUpload(form)).toMatchObject({ code: 'image_invalid' });
  }
});
