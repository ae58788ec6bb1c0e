export interface PixelPoint {
  x: number;
  y: number;
}

export interface PixelRect extends PixelPoint {
  width: number;
  height: number;
}

/** An upright, unmirrored temporary JPEG. Pixel (0, 0) is its top left. */
export interface Photo {
  uri: string;
  widthPx: number;
  heightPx: number;
}

export interface CameraPhoto extends Photo {
  /** Null if the platform does not report the focal length. */
  focalLengthPx: number | null;
}

export interface DetectedFace {
  bounds: PixelRect;
  /** The patient's right eye, which is on the left of an unmirrored photo. */
  rightEye: PixelPoint;
  leftEye: PixelPoint;
  /** The head's turn away from the camera, to either side. */
  absoluteYawDeg: number;
}

export interface Composite {
  widthPx: number;
  heightPx: number;
  backgroundColor: string;
  /** Each image is scaled to fill its rectangle. */
  images: readonly { uri: string; rect: PixelRect }[];
  /** `anchor` is the centre of the text's baseline. */
  labels: readonly {
    text: string;
    anchor: PixelPoint;
    sizePx: number;
    color: string;
  }[];
}
