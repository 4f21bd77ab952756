import { appendFile, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page, TestInfo } from '@playwright/test';
import ts from 'typescript';

const NAVIGATION_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../../src/navigation',
);
const ROUTE_LOG_NAME = 'routes.log';

async function readFiles(directory: string, suffix: string): Promise<string[]> {
  const fileNames = await readdir(directory, { recursive: true });
  return Promise.all(
    fileNames
      .filter(fileName => fileName.endsWith(suffix))
      .map(fileName => readFile(path.join(directory, fileName), 'utf8')),
  );
}

/** Returns the keys of the object types named `…Params` or `…ParamList`. */
function parseRouteNames(source: string): string[] {
  const file = ts.createSourceFile('routes.ts', source, ts.ScriptTarget.Latest);
  return file.statements
    .filter(ts.isTypeAliasDeclaration)
    .filter(({ name }) => /(Params|ParamList)$/.test(name.text))
    .flatMap(({ type }) => (ts.isTypeLiteralNode(type) ? type.members : []))
    .map(member => member.name!.getText(file));
}

export async function listDeclaredRoutes(): Promise<string[]> {
  const sources = await readFiles(NAVIGATION_DIRECTORY, '.ts');
  return sources.flatMap(parseRouteNames);
}

/** The page's title ends with the name of the focused route, if there is one. */
export async function recordCapturedRoute(
  page: Page,
  testInfo: TestInfo,
): Promise<void> {
  const [, routeName = ''] = (await page.title()).split(' · ');
  await appendFile(testInfo.outputPath(ROUTE_LOG_NAME), `${routeName}\n`);
}

/** Playwright empties `outputDir` before each run, so it holds only this run's logs. */
export async function listCapturedRoutes({
  project,
}: TestInfo): Promise<string[]> {
  const logs = await readFiles(project.outputDir, ROUTE_LOG_NAME);
  return logs.flatMap(log => log.split('\n')).filter(Boolean);
}
