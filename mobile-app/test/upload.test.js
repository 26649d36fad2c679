// axios over React Native's own XMLHttpRequest and FormData, as far as the native networking module.
import { DeviceEventEmitter, Networking } from 'react-native';
import { request } from '../src/api/request';
import files from '../src/services/files';
import { pictureFile } from './standIns/camera';

globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

test('a photo goes up from its file, with no content type that Android would refuse for a form', async () => {
  const send = jest.spyOn(Networking, 'sendRequest').mockImplementation((...input) => {
    input.find((given) => typeof given === 'function')(1);
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [1, 201, { 'Content-Type': 'application/json' }]);
    DeviceEventEmitter.emit('didReceiveNetworkIncrementalData', [1, '{"blobUrl":"/media/p"}', 22, 22]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [1, null]);
  });
  const folder = files.folderOf('a');
  await folder.add('p.display.jpg', pictureFile());
  const data = new FormData();
  data.append('file', await folder.formPart('p.display.jpg'));

  const http = require('axios').create({ baseURL: 'https://pahiya.example' });
  expect(await request(http, { method: 'post', url: '/media', data })).toEqual({ blobUrl: '/media/p' });
  const [, , , headers, form] = send.mock.lastCall;
  expect(headers).not.toHaveProperty('content-type');
  expect(form.getParts()).toMatchObject([
    { uri: expect.stringMatching(/^file:.*p\.display\.jpg$/), headers: { 'content-type': 'image/jpeg' } },
  ]);
});
