import type { ComponentType, Ref } from 'react';

import type { Composite, DetectedFace, Photo, PixelRect } from '../types/photo';

export type PermissionStatus = 'granted' | 'denied';

export interface CameraPermission {
  check(): Promise<PermissionStatus>;
  /** Shows the system prompt if the platform still allows one. */
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export type CameraPosition = 'front' | 'back';

export interface CapturedFile {
  /** A temporary JPEG whose rotation may be an EXIF tag. */
  uri: string;
  /** Focal length divided by the photo's long side, or null if the platform does not say. */
  focalLengthRatio: number | null;
}

export interface CameraHandle {
  capture(options: { isFlashOn: boolean }): Promise<CapturedFile>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  position: CameraPosition;
  isActive: boolean;
  /** `contain` shows the whole 4:3 photo, so that a guide matches it. */
  resizeMode: 'cover' | 'contain';
  /** Magnifies the preview and the photo, within the device's range. Defaults to 1. */
  zoomFactor?: number;
  onReady: () => void;
  /** The device has no camera at `position`. */
  onUnavailable: () => void;
  onError: (error: Error) => void;
}

export interface Camera {
  /** Fills its parent. Neither the preview nor a photo is mirrored. */
  View: ComponentType<CameraViewProps>;
}

export interface FaceDetector {
  /** Returns the faces in which both eyes were found. */
  detectFaces(photo: Photo): Promise<DetectedFace[]>;
}

/** Each method writes a new temporary JPEG without metadata, and leaves its input in place. */
export interface ImageProcessor {
  /** Applies the EXIF rotation, so that pixel coordinates are upright. */
  encodeUpright(uri: string): Promise<Photo>;
  /** Scales the crop down if it is wider than `maxWidthPx`. */
  crop(photo: Photo, rect: PixelRect, maxWidthPx: number): Promise<Photo>;
  /** Holds one source image in memory at a time. */
  drawComposite(composite: Composite): Promise<Photo>;
}
