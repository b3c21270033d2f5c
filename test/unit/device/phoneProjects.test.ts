import {readFileSync} from 'node:fs';
import path from 'node:path';

import {fonts} from 'configuration/fonts';

import {name as appName} from '../../../app.json';

const readProjectFile = relativePath =>
  readFileSync(path.join(__dirname, '../../..', relativePath), 'utf8');

test.each(Object.values(fonts))('iOS bundles and registers %s', fontName => {
  expect(readProjectFile('ios/Rallybook.xcodeproj/project.pbxproj')).toContain(
    `${fontName}.ttf in Resources */,`,
  );
  expect(readProjectFile('ios/Rallybook/Info.plist')).toContain(
    `<string>${fontName}.ttf</string>`,
  );
});

test.each([
  'ios/Rallybook/AppDelegate.swift',
  'android/app/src/main/java/app/rallybook/MainActivity.kt',
])('%s starts the component that index.js registers', relativePath => {
  expect(readProjectFile(relativePath)).toContain(`"${appName}"`);
});
