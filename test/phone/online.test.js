import { execFileSync } from 'node:child_process';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { goOnline } from './support/backend';
import { find, openApp, openLink, press } from './support/openApp';
import { disk } from './support/phone';

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

goOnline();

// sharp cannot load under the phone presets.
const DRAW_MENU = `import { ITALIAN_MENU, drawMenu } from './test/support/drawMenu.js';
  process.stdout.write(await drawMenu(ITALIAN_MENU));`;

/** Readies the camera with a large photo of a menu, and gives the image editor that it will go through. */
function pointCameraAtMenu() {
  const photo = { uri: 'file:///cache/camera.jpg', width: 3000, height: 4000 };
  disk.set(photo.uri, execFileSync(process.execPath, ['--input-type=module', '--eval', DRAW_MENU]));
  launchCameraAsync.mockResolvedValue({ assets: [photo] });
  async function saveAsync() {
    const uri = 'file:///cache/small.jpg';
    disk.set(uri, disk.get(photo.uri));
    return { uri };
  }
  const editor = { resize: jest.fn(), release() {}, renderAsync: async () => ({ saveAsync, release() {} }) };
  ImageManipulator.manipulate.mockReturnValue(editor);
  return editor;
}

async function openOnline(path) {
  await openApp();
  await find('button', 'Synced');
  await openLink(path);
}

test('the assistant answers, as guidance only', async () => {
  await openOnline('assistant');
  fireEvent.changeText(await screen.findByLabelText('Your question'), 'Can I eat spinach?');
  await press('button', 'Send');
  expect(await screen.findByText(/Spinach: rated avoid/)).toBeOnTheScreen();
  expect(screen.getByText('Guidance only')).toBeOnTheScreen();
});

test('a menu is photographed once the camera is allowed, a dish is ticked, and no photo stays behind', async () => {
  const editor = pointCameraAtMenu();
  await openOnline('menu-scan');
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  await press('button', 'Take a photo');
  await find('button', 'Open settings');
  await press('button', /^(Take a|Retake) photo/);

  const [best] = await screen.findAllByRole('checkbox', { name: /^Add to journal/ });
  expect(editor.resize).toHaveBeenCalledWith({ height: 2400 });
  expect(disk.size).toBe(0);
  fireEvent.press(best);
  await waitFor(() => expect(best).toBeChecked());
  await press('button', 'Back');
  expect(await screen.findByText(/Chicken.*,|,.*Chicken/)).toBeOnTheScreen();
});
