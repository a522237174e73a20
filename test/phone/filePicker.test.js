import { readFileSync } from 'node:fs';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { pickFile } from '@/shared/platform/filePicker';
import { UNSCOPED_CACHE, disk } from './support/phone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ORIGINAL = 'content://downloads/journal.zip';

function copyTo(uri, from) {
  disk.set(uri, disk.get(from));
  return uri;
}

test('a chosen file is read, and only the user’s own copy of it remains', async () => {
  disk.set(ORIGINAL, 'a journal');
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    const picked = Platform.OS === 'ios' ? copyTo('file:///tmp/Inbox/journal.zip', ORIGINAL) : ORIGINAL;
    const uri = copyToCacheDirectory ? copyTo(`${UNSCOPED_CACHE}/DocumentPicker/1.zip`, picked) : picked;
    return { assets: [{ name: 'journal.zip', uri }] };
  });

  expect(await pickFile({ maxBytes: 100 })).toEqual({ name: 'journal.zip', bytes: 'a journal' });
  expect([...disk.keys()]).toEqual([ORIGINAL]);
});

// If an upgrade opened files in place, `pickFile` would delete the user's backup.
test('Expo’s picker asks iOS for a copy', () => {
  const source = readFileSync('node_modules/expo-document-picker/ios/DocumentPickerModule.swift', 'utf8');
  expect(source.match(/asCopy: \w+/g)).toEqual(['asCopy: true']);
});
