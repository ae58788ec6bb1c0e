import type { Photo } from '../../types/photo';
import DeviceOptics, { type NativeFace } from './specs/NativeDeviceOptics';

/** iOS: the operating system's detector. Android has its own file, so iOS never loads ML Kit. */
export function findNativeFaces({
  uri,
  widthPx,
  heightPx,
}: Photo): Promise<NativeFace[]> {
  return DeviceOptics.detectFaces(uri, widthPx, heightPx);
}
