import { readFileSync } from 'node:fs';

// React Native 0.86's template meets neither Xcode 27 requirement, so regenerating ios/ would drop them.

it('defines the scene delegate class that Info.plist names', () => {
  const [, className] = readFileSync('ios/Arcmin/Info.plist', 'utf8').match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</,
  );
  expect(readFileSync('ios/Arcmin/AppDelegate.swift', 'utf8')).toMatch(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});

it('sets the deployment target of resource bundles after pod install', () => {
  expect(readFileSync('ios/Podfile', 'utf8')).toMatch(
    /post_install do[^]*set_resource_bundle_deployment_targets\(installer\)/,
  );
});
