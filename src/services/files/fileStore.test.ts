import {File} from 'expo-file-system';

import {createFakeFileStore} from './fakeFileStore';
import {createFileStore} from './fileStore';

describe.each([
  ['the phone’s file store', createFileStore],
  ['its stand-in', createFakeFileStore],
])('%s', (_, create) => {
  test('lists one folder, and moves a file into a new one or over another', async () => {
    const files = create();
    expect(await files.list('found')).toEqual([]);
    for (const byte of [1, 2]) {
      await files.write('photos/a.jpg', Uint8Array.of(byte));
      expect(await files.list()).toEqual(['photos/a.jpg']);
      await files.move('photos/a.jpg', 'found/a.jpg');
    }
    expect([await files.list(), await files.list('found')]).toEqual([[], ['found/a.jpg']]);
    expect([...(await files.read('found/a.jpg'))]).toEqual([2]);
  });
});

test('a write that a nearly full Android disk takes only in part fails', async () => {
  const {write} = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.slice(0, 2));
  });
  const writing = createFileStore().write('photos/last.jpg', Uint8Array.of(1, 2, 3));
  await expect(writing).rejects.toThrow('out of space');
});
