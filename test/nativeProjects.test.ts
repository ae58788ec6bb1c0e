import { readdirSync, readFileSync } from 'node:fs';

import reactNativeConfig from '../react-native.config';

const readText = path => readFileSync(path, 'utf8');

const FONT_FILE_NAMES = readdirSync('src/assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

describe('Android', () => {
  it('removes INTERNET from the release manifest', () => {
    expect(readText('android/app/src/release/AndroidManifest.xml')).toMatch(
      /android\.permission\.INTERNET"\s+tools:node="remove"/,
    );
  });

  it('does not ask for INTERNET in the main manifest', () => {
    expect(readText('android/app/src/main/AndroidManifest.xml')).not.toMatch(
      'INTERNET',
    );
  });

  it('turns backups and device transfer off', () => {
    expect(readText('android/app/src/main/AndroidManifest.xml')).toMatch(
      /allowBackup="false"\s+android:dataExtractionRules=/,
    );
  });
});

describe('iOS', () => {
  it('does not autolink the face detector', () => {
    expect(
      reactNativeConfig.dependencies['react-native-vision-camera-face-detector']
        .platforms.ios,
    ).toBeNull();
  });

  it.each(['ios/Podfile', 'ios/Arcmin.xcodeproj/project.pbxproj'])(
    'does not link ML Kit in %s',
    path => {
      expect(readText(path)).not.toMatch(/MLKit|face-?detector/i);
    },
  );

  it.each(FONT_FILE_NAMES)('bundles and registers %s', fileName => {
    expect(readText('ios/Arcmin.xcodeproj/project.pbxproj')).toMatch(
      `${fileName} in Resources`,
    );
    expect(readText('ios/Arcmin/Info.plist')).toMatch(
      `<string>${fileName}</string>`,
    );
  });
});
