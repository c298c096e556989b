import { act } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import 'expo-router/testing-library';
import { endSession } from '@/session/sessionLifecycle';
import { renderLinkedApp } from './support/linkedApp';

test('unlinking deletes the picked files and the downloaded images, and no other cached file', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const files = ['ImagePicker/chair.jpg', 'DocumentPicker/prices.pdf', 'font.ttf'].map(
    (path) => new File(Paths.cache, path),
  );
  for (const file of files) file.create({ intermediates: true });
  const { reportError } = await renderLinkedApp();

  await act(() => endSession('unlink'));

  expect(files.filter(({ exists }) => exists).map(({ name }) => name)).toEqual(['font.ttf']);
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
  expect(reportError).not.toHaveBeenCalled();
});
