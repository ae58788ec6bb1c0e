import type { JSXElementConstructor, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ScreenInfo } from '../core/displayScale';
import type { Point } from '../core/math';
import type { Repository } from '../storage/Repository';
import type {
  Camera,
  CameraPermission,
  FaceDetector,
  ImageProcessor,
} from './camera';
import type { Motion } from './motion';

/** Light flags and last-used settings, as JSON text by key. */
export interface Preferences {
  readAll(): Promise<Record<string, string>>;
  write(key: string, json: string): Promise<void>;
  clear(): Promise<void>;
}

/**
 * A stored image is named by a path relative to the image directory, because the iOS
 * container moves on update. Deleting a missing file succeeds.
 */
export interface Files {
  /** Copies the temporary file to `relativeUri`, replacing any file there. */
  storeImage(temporaryUri: string, relativeUri: string): Promise<void>;
  resolveImageUri(relativeUri: string): string;
  listImages(): Promise<string[]>;
  deleteImage(relativeUri: string): Promise<void>;
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  /** Deletes camera captures, working images and shared copies. */
  deleteTemporaryFiles(): Promise<void>;
}

/** A cancelled share resolves, as a completed one does. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** `uri` is a temporary file or a resolved stored image. */
  shareImage(uri: string): Promise<void>;
}

export type Release = () => void;

export interface Display {
  getScreenInfo(): ScreenInfo;
  /** Keeps the screen on until every hold is released. */
  holdAwake(): Release;
  /** Forces maximum brightness until every hold is released. */
  holdMaxBrightness(): Release;
}

export interface GradientProps {
  colors: string[];
  locations?: number[];
  /** Fractions of the view's size. */
  start: Point;
  end: Point;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Every device capability. index.js passes native adapters; the preview and tests pass stand-ins. */
export interface Services {
  repository: Repository;
  preferences: Preferences;
  files: Files;
  sharing: Sharing;
  display: Display;
  Gradient: JSXElementConstructor<GradientProps>;
  cameraPermission: CameraPermission;
  camera: Camera;
  faceDetector: FaceDetector;
  imageProcessor: ImageProcessor;
  motion: Motion;
}
