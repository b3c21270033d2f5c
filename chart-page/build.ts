// Bundles the chart page into one HTML string, which the chart views load with no file or network access.
import {buildSync} from 'esbuild';
import {createHash} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {fonts} from 'configuration/fonts';

const ASSETS_DIRECTORY = path.join(__dirname, '../src/assets');

function bundleScript(): string {
  const {outputFiles} = buildSync({
    entryPoints: [path.join(__dirname, 'main.ts')],
    bundle: true,
    minify: true,
    target: ['chrome80', 'safari15'],
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
}

function buildHtml(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const fontBase64 = readFileSync(
    path.join(ASSETS_DIRECTORY, 'fonts', `${fonts.bold}.ttf`),
    'base64',
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'sha256-${scriptHash}'; style-src 'unsafe-inline'; font-src data:; base-uri 'none'; form-action 'none'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Chart</title>
<style>
@font-face {
  font-family: ${fonts.bold};
  font-weight: 100 900;
  src: url(data:font/ttf;base64,${fontBase64});
}
html, body, #chart {
  height: 100%;
  margin: 0;
  overflow: hidden;
  touch-action: pan-x pan-y;
  user-select: none;
  -webkit-user-select: none;
  -webkit-tap-highlight-color: transparent;
}
</style>
</head>
<body><div id="chart"></div><script>${script}</script></body>
</html>`;
}

writeFileSync(
  path.join(ASSETS_DIRECTORY, 'chartPage.json'),
  JSON.stringify({chartPageHtml: buildHtml(bundleScript())}),
);
