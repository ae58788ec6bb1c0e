import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createHoldCounter } from '../../src/services/createHoldCounter';
import { createFakeRepository } from './createFakeRepository';

/** The state behind the fakes, which a test sets and inspects. */
function createFakeDevice() {
  return {
    screen: {
      deviceModel: 'Test phone',
      pixelRatio: 3,
      shortSideDp: 390,
      longSideDp: 844,
      reportedPxPerMm: 18.11,
    },
    preferences: new Map(),
    imageUris: new Set(),
    temporaryUris: new Set(),
    sharedContents: [],
    isKeptAwake: false,
    isBrightnessForced: false,
    permission: 'granted',
    hasCamera: true,
    isCameraActive: false,
    photoSize: { widthPx: 3000, heightPx: 4000 },
    focalLengthRatio: 0.75,
    faces: [],
    composites: [],
    upVectorObservers: new Set(),
    rotationRateObservers: new Set(),
  };
}

function createFakeCameraServices(device) {
  let fileCount = 0;
  function createTemporaryFile() {
    const uri = `file:///temporary/${++fileCount}.jpg`;
    device.temporaryUris.add(uri);
    return uri;
  }

  const camera = {
    capture: async () => ({
      uri: createTemporaryFile(),
      focalLengthRatio: device.focalLengthRatio,
    }),
    View: function FakeCameraView({
      ref,
      position,
      isActive,
      zoomFactor,
      onReady,
      onUnavailable,
    }) {
      const reportStatus = useEffectEvent(() =>
        device.hasCamera ? onReady() : onUnavailable(),
      );
      useImperativeHandle(ref, () => ({
        capture: options => camera.capture(options),
      }));
      useEffect(() => reportStatus(), [position]);
      useEffect(() => {
        device.isCameraActive = isActive;
        return () => {
          device.isCameraActive = false;
        };
      }, [isActive]);
      return <View testID={`camera-${position}`} zoomFactor={zoomFactor} />;
    },
  };

  return {
    camera,
    cameraPermission: {
      check: async () => device.permission,
      request: async () => device.permission,
      openSettings: jest.fn(async () => {}),
    },
    faceDetector: { detectFaces: async () => device.faces },
    imageProcessor: {
      encodeUpright: async () => ({
        uri: createTemporaryFile(),
        ...device.photoSize,
      }),
      async crop(_, { width, height }, maxWidthPx) {
        const scale = Math.min(1, maxWidthPx / width);
        return {
          uri: createTemporaryFile(),
          widthPx: Math.round(width * scale),
          heightPx: Math.round(height * scale),
        };
      },
      async drawComposite(composite) {
        device.composites.push(composite);
        return {
          uri: createTemporaryFile(),
          widthPx: composite.widthPx,
          heightPx: composite.heightPx,
        };
      },
    },
  };
}

function createFakeFiles(device) {
  return {
    async storeImage(temporaryUri, relativeUri) {
      if (!device.temporaryUris.has(temporaryUri)) {
        throw new Error(`temporaryUri must exist, received ${temporaryUri}`);
      }
      device.imageUris.add(relativeUri);
    },
    resolveImageUri: relativeUri => `file:///images/${relativeUri}`,
    listImages: async () => [...device.imageUris],
    async deleteImage(relativeUri) {
      device.imageUris.delete(relativeUri);
    },
    async deleteTemporaryFile(uri) {
      device.temporaryUris.delete(uri);
    },
    deleteTemporaryFiles: async () => device.temporaryUris.clear(),
  };
}

export function createFakeServices() {
  const device = createFakeDevice();
  const createFlagHold = flagName =>
    createHoldCounter(
      () => (device[flagName] = true),
      () => (device[flagName] = false),
    );
  const createSubscriber = observers => observer => {
    observers.add(observer);
    return () => observers.delete(observer);
  };
  const recordShare = async content => {
    device.sharedContents.push(content);
  };

  return {
    device,
    repository: createFakeRepository(),
    preferences: {
      readAll: async () => Object.fromEntries(device.preferences),
      async write(key, json) {
        device.preferences.set(key, json);
      },
      clear: async () => device.preferences.clear(),
    },
    files: createFakeFiles(device),
    sharing: { shareText: recordShare, shareImage: recordShare },
    display: {
      getScreenInfo: () => device.screen,
      holdAwake: createFlagHold('isKeptAwake'),
      holdMaxBrightness: createFlagHold('isBrightnessForced'),
    },
    Gradient: View,
    motion: {
      subscribeToUpVector: createSubscriber(device.upVectorObservers),
      subscribeToRotationRate: createSubscriber(device.rotationRateObservers),
    },
    ...createFakeCameraServices(device),
  };
}
