import { dataExportRoutes } from '@orilla/contract/dataExport';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../../test/app/actions';
import { createDeferred } from '../../../test/app/createDeferred';
import { renderApp } from '../../../test/app/renderApp';
import { NetworkError } from '../../services/ApiClient';

async function startDownload() {
  const app = await renderApp({ isBiometricsEnabled: true });
  const response = createDeferred();
  app.api.setResponse(dataExportRoutes.requestExport, {});
  app.api.setResponse(dataExportRoutes.downloadExport, () => response.promise);
  await fireEventAsync.press(await screen.findByText('Account'));
  await pressButton(/^Privacy/);
  await pressButton('Download my data');
  await pressButton('Download');
  const [request] = app.api.getRequests(dataExportRoutes.downloadExport);
  return { ...app, request, response };
}

test('shows how much has arrived', async () => {
  const { request } = await startDownload();

  await act(async () => request.onProgress(2_540_000));

  expect(screen.getByText('Downloading… 2.5 MB')).toBeOnTheScreen();
});

test('shares nothing after Cancel, even if the download completes', async () => {
  const { device, response } = await startDownload();

  await pressButton('Cancel');
  response.resolve({});
  await advanceTime(0);

  expect(device.sharing.shareFile).not.toHaveBeenCalled();
});

test('reports an interrupted download', async () => {
  const { response } = await startDownload();

  response.resolve(Promise.reject(new NetworkError('Connection lost')));

  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
});

test('deletes downloaded files at launch and again at sign-out', async () => {
  const { device, sessionStore } = await renderApp();

  await act(() => sessionStore.getState().endSession());

  expect(device.downloads.deleteFiles).toHaveBeenCalledTimes(2);
});
