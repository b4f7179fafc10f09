import { downloadMedia } from './mediaRequests';

it('rejects a download that is shorter than its Content-Length', async () => {
  const response = new Response('123', { headers: { 'Content-Length': '4' } });
  const api = { sendRequest: (_path, _request, readResponse) => readResponse(response) };

  await expect(downloadMedia(api, 'photos/1.jpg')).rejects.toThrow('received 3');
});
