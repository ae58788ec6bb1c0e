import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  enterText,
  layOutView,
  pressControl,
  renderTool,
  saveWithLabel,
} from '../../../../test/renderApp';

async function takePhotos(count) {
  for (let index = 0; index < count; index++) {
    await pressControl('Take photo');
  }
}

async function renderWithPhotos(count, services = createFakeServices()) {
  await renderTool('nine-gaze', { services });
  await takePhotos(count);
  return services;
}

const listCompositeUris = ({ device }) =>
  device.composites.at(-1).images.map(image => image.uri);
const failOnce = (object, methodName) =>
  jest.spyOn(object, methodName).mockRejectedValueOnce(new Error('ENOSPC'));

it('puts the photo taken for "Look to your right" in the left column', async () => {
  const services = createFakeServices();
  const crop = jest.spyOn(services.imageProcessor, 'crop');
  await renderWithPhotos(1, services);
  expect(screen.getByText('“Look to your right”')).toBeOnTheScreen();
  await takePhotos(8);
  expect(listCompositeUris(services)[3]).toBe(
    (await crop.mock.results[1].value).uri,
  );
});

it('saves and shares the composite, and leaves no temporary file', async () => {
  const services = await renderWithPhotos(9);
  expect(services.device.temporaryUris.size).toBe(10);
  await pressControl('Share image');
  expect(services.device.temporaryUris).toContain(
    services.device.sharedContents[0],
  );
  const { content, imageUris } = await saveWithLabel(services, 'Pre-op');
  expect(content.outputs.value).toBe('9 of 9');
  await pressControl('Back');
  expect([...services.device.imageUris]).toEqual(imageUris);
  expect(services.device.temporaryUris.size).toBe(0);
});

it('replaces only the retaken cell and deletes its old photo', async () => {
  const services = await renderWithPhotos(9);
  const oldUris = listCompositeUris(services);
  await pressControl('Retake primary');
  await takePhotos(1);
  const newUris = listCompositeUris(services);
  expect(
    newUris.flatMap((uri, index) => (uri === oldUris[index] ? [] : index)),
  ).toEqual([4]);
  expect(services.device.temporaryUris).not.toContain(oldUris[4]);
});

it('adds the two head tilts', async () => {
  const services = await renderWithPhotos(9);
  await pressControl('Take right tilt');
  await takePhotos(2);
  expect(listCompositeUris(services)).toHaveLength(11);
});

it('fires the flash once it is turned on', async () => {
  const services = await renderWithPhotos(0);
  const capture = jest.spyOn(services.camera, 'capture');
  await pressControl('Turn the flash on');
  await takePhotos(1);
  expect(capture).toHaveBeenCalledWith({ isFlashOn: true });
});

it('names the missing positions of an incomplete set', async () => {
  await renderWithPhotos(7);
  await pressControl('Review');
  expect(
    screen.getByText('Not taken: down, down and right.'),
  ).toBeOnTheScreen();
});

it('asks before leaving midway', async () => {
  const { device } = await renderWithPhotos(2);
  await pressControl('Back');
  await pressControl('Stay');
  expect(device.temporaryUris.size).toBe(2);
  await pressControl('Back');
  await pressControl('Leave');
  expect(device.temporaryUris.size).toBe(0);
});

describe('faults', () => {
  it.each([
    ['camera', 'capture'],
    ['imageProcessor', 'encodeUpright'],
    ['imageProcessor', 'crop'],
  ])(
    'keeps the old photo when %s.%s fails in a retake',
    async (serviceName, methodName) => {
      const services = await renderWithPhotos(2);
      const oldUris = [...services.device.temporaryUris];
      layOutView('camera-view', { width: 390, height: 380 });
      failOnce(services[serviceName], methodName);
      await pressControl('Retake primary');
      await takePhotos(1);
      expect(screen.getByText('Could not take the photo')).toBeOnTheScreen();
      expect([...services.device.temporaryUris]).toEqual(oldUris);
    },
  );

  it('keeps a photo whose face detection fails', async () => {
    const services = createFakeServices();
    failOnce(services.faceDetector, 'detectFaces');
    await renderWithPhotos(1, services);
    expect(
      screen.getByRole('button', { name: 'Retake primary' }),
    ).toBeOnTheScreen();
  });

  it('draws a failed composite again from the same photos', async () => {
    const services = createFakeServices();
    failOnce(services.imageProcessor, 'drawComposite');
    await renderWithPhotos(9, services);
    expect(screen.getByRole('button', { name: 'Save result' })).toBeDisabled();
    await pressControl('Try again');
    expect(listCompositeUris(services)).toHaveLength(9);
  });

  it('saves on the second attempt after a full disk', async () => {
    const services = await renderWithPhotos(9);
    failOnce(services.files, 'storeImage');
    await pressControl('Save result');
    await enterText('Label', 'Pre-op');
    await pressControl('Save');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    await pressControl(/^(Save|Try again)$/);
    expect(services.device.imageUris.size).toBe(1);
  });

  it('keeps the composite when sharing fails', async () => {
    const services = await renderWithPhotos(9);
    failOnce(services.sharing, 'shareImage');
    await pressControl('Share image');
    expect(screen.getByText('Could not share')).toBeOnTheScreen();
    expect(services.device.temporaryUris.size).toBe(10);
  });
});
