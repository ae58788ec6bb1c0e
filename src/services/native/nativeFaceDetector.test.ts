import { findNativeFaces as findAndroidFaces } from './findNativeFaces.android';
import { nativeFaceDetector } from './nativeFaceDetector';
import DeviceOptics from './specs/NativeDeviceOptics';

const mockDetectFaces = jest.fn();

jest.mock('./specs/NativeDeviceOptics', () => ({ detectFaces: jest.fn() }));
jest.mock('react-native-vision-camera-face-detector', () => ({
  createImageFaceDetector: () => ({ detectFaces: mockDetectFaces }),
}));

const PHOTO = { uri: 'file:///a.jpg', widthPx: 3000, heightPx: 4000 };
const BOUNDS = { x: 0, y: 0, width: 900, height: 900 };
const IMAGE_LEFT = { x: 200, y: 400 };
const IMAGE_RIGHT = { x: 700, y: 390 };

it.each([
  [IMAGE_LEFT, IMAGE_RIGHT],
  [IMAGE_RIGHT, IMAGE_LEFT],
])(
  'takes the eye on the left of the photo as the right eye, in either order',
  async (firstEye, secondEye) => {
    DeviceOptics.detectFaces.mockResolvedValue([
      { bounds: BOUNDS, firstEye, secondEye, yawDeg: -7 },
    ]);
    expect(await nativeFaceDetector.detectFaces(PHOTO)).toEqual([
      {
        bounds: BOUNDS,
        rightEye: IMAGE_LEFT,
        leftEye: IMAGE_RIGHT,
        absoluteYawDeg: 7,
      },
    ]);
  },
);

it('drops an Android face that lacks an eye landmark', async () => {
  mockDetectFaces.mockReturnValue([
    { bounds: BOUNDS, yawAngle: 0, landmarks: { LEFT_EYE: IMAGE_LEFT } },
    {
      bounds: BOUNDS,
      yawAngle: 3,
      landmarks: { LEFT_EYE: IMAGE_LEFT, RIGHT_EYE: IMAGE_RIGHT },
    },
  ]);
  expect(await findAndroidFaces(PHOTO)).toMatchObject([{ yawDeg: 3 }]);
});
