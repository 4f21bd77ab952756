import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../package.json';
import { runCommand } from './runCommand';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const ANDROID_ONLY_PACKAGES = ['react-native-vision-camera-barcode-scanner'];

function listNativePackages(platform: Platform): string[] {
  return Object.keys(packageJson.dependencies)
    .filter(name => existsSync(path.join('node_modules', name, 'android')))
    .filter(
      name => platform === 'android' || !ANDROID_ONLY_PACKAGES.includes(name),
    );
}

export function checkAutolinking(): void {
  const { dependencies }: CliConfig = JSON.parse(
    runCommand('react-native', ['config']),
  );

  for (const platform of PLATFORMS) {
    const packageNames = listNativePackages(platform);
    const unlinkedNames = packageNames.filter(
      name => !dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(
        `Autolinking for ${platform} omits ${unlinkedNames.join(', ')}`,
      );
    }
    console.log(`${platform}: ${packageNames.length} packages autolinked`);
  }
}

export function checkCodegen(
  platform: Platform,
  outputDirectory: string,
): void {
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const fileCount = readdirSync(outputDirectory, {
    recursive: true,
    withFileTypes: true,
  }).filter(entry => entry.isFile()).length;
  if (fileCount === 0) {
    throw new Error(
      `Codegen for ${platform} wrote nothing to ${outputDirectory}`,
    );
  }
  console.log(`${platform}: codegen wrote ${fileCount} files`);
}
