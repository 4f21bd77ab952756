import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  checkAutolinking,
  checkCodegen,
  PLATFORMS,
  type Platform,
} from './checkNativeModules';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = path.resolve('.cache/bundle');
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|bench|server|console)\/|\.test\.tsx?$/;

function buildBundle(platform: Platform, bundlePath: string): void {
  // The native release builds also leave minification to Hermes.
  runCommand('react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function checkSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const forbiddenSources = sources
    .map(source => path.relative('.', source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists sources that must not ship: ${forbiddenSources.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  // The flags of the native release builds, which move debug information into a source map.
  runCommand(HERMESC_PATH, [
    '-O',
    '-output-source-map',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  checkCodegen(platform, path.join(OUTPUT_DIRECTORY, `${platform}-codegen`));
  buildBundle(platform, bundlePath);
  checkSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
}
