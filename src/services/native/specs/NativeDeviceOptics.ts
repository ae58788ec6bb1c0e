import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type DisplayDensity = {
  /** Android: physical pixels per inch, as the vendor reports them. */
  xdpi?: number;
  ydpi?: number;
  /** iOS: panel pixels per point. */
  nativeScale?: number;
};

/** In image pixels from the top left. The eyes are in no particular order. */
export type NativeFace = {
  bounds: { x: number; y: number; width: number; height: number };
  firstEye: { x: number; y: number };
  secondEye: { x: number; y: number };
  yawDeg: number;
};

export interface Spec extends TurboModule {
  getDisplayDensity(): DisplayDensity;
  /** 0, 90, 180 or 270: how far the device is turned anticlockwise from its natural orientation. */
  getDisplayRotationDeg(): Promise<number>;
  /** Focal length over the long side of a 4:3 photo, or 0 if unknown. Call it while the camera runs. */
  getFocalLengthRatio(cameraId: string): Promise<number>;
  /** iOS only. `uri` is an upright image file. */
  detectFaces(
    uri: string,
    widthPx: number,
    heightPx: number,
  ): Promise<NativeFace[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceOptics');
