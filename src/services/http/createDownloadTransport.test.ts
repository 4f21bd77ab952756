import { fileContentSchema } from '@orilla/contract/download';
import { defineRoute } from '@orilla/contract/route';
import { createFakeDevice } from '../../../test/app/createFakeDevice';
import { NetworkError } from '../ApiClient';
import { createDownloadTransport } from './createDownloadTransport';

const route = defineRoute({
  method: 'GET',
  path: '/reports/:name',
  summary: 'Download a report',
  access: 'holder',
  mediaType: 'text/csv',
  response: fileContentSchema,
});
const { downloads } = createFakeDevice();

function downloadReport() {
  return createDownloadTransport('https://api.example', downloads)(route, {
    params: { name: 'a/b' },
    query: { year: 2027 },
    token: 'token',
    fileName: 'report.csv',
  });
}

function setNextResponse(status, body) {
  downloads.downloadFile.mockResolvedValueOnce({ status, uri: 'file:///body' });
  downloads.readText.mockResolvedValueOnce(body);
}

test('sends the path, the query and the token', async () => {
  await downloadReport();

  expect(downloads.downloadFile).toHaveBeenCalledWith({
    url: 'https://api.example/reports/a%2Fb?year=2027',
    headers: { Authorization: 'Bearer token' },
    fileName: 'report.csv',
  });
});

test('resolves to a file with the media type of the route', async () => {
  expect(await downloadReport()).toEqual({
    uri: 'file:///report.csv',
    mimeType: 'text/csv',
  });
});

test('rejects with the refusal that was saved in place of the file', async () => {
  setNextResponse(403, '{"code":"forbidden","message":"No"}');

  await expect(downloadReport()).rejects.toMatchObject({ code: 'forbidden' });
});

test("treats a proxy's error page as a network error", async () => {
  setNextResponse(502, '<html>');

  await expect(downloadReport()).rejects.toBeInstanceOf(NetworkError);
});

test('treats an interrupted download as a network error', async () => {
  downloads.downloadFile.mockRejectedValueOnce(new Error('Connection lost'));

  await expect(downloadReport()).rejects.toBeInstanceOf(NetworkError);
});
