import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startAppSession, type AppSession } from '../browser/appSession';
import { writeContactSheet } from '../writeContactSheet';
import { listLessonScenarios } from './lessonScenarios';
import { VARIANTS, type Scenario } from './scenario';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SHEET_WIDTH = 2400;

async function loadScreenScenarios(): Promise<Scenario[]> {
  const fileNames = readdirSync(path.join(__dirname, 'scenarios'));
  const modules = await Promise.all(fileNames.map((fileName) => import(`./scenarios/${fileName}`)));
  return modules.flatMap((module) => module.default);
}

/** Writes each captured state to <variant>/, and all of them to one contact sheet. */
async function captureScenario(session: AppSession, scenario: Scenario, variantName: string): Promise<void> {
  const app = await session.openApp({ ...scenario, ...VARIANTS[variantName] });
  const imagePaths: string[] = [];

  async function captureScreen(stateName: string): Promise<void> {
    const imagePath = path.join(OUTPUT_DIRECTORY, variantName, `${scenario.name}-${stateName}.png`);
    await app.waitUntilSettled();
    await app.page.screenshot({ path: imagePath });
    imagePaths.push(imagePath);
  }

  try {
    await scenario.run(app, captureScreen);
  } catch (error) {
    app.errors.push(String(error));
    await captureScreen('FAILED');
  }

  const { width, height } = await app.page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await app.page.close();
  const layout = {
    thumbnailWidth: width,
    thumbnailHeight: height,
    columnCount: Math.floor(SHEET_WIDTH / width),
    outputDirectory: OUTPUT_DIRECTORY,
  };
  console.log(await writeContactSheet(imagePaths, `${scenario.name}-${variantName}`, layout));
  for (const error of app.errors) {
    console.error(`  ${error}`);
    process.exitCode = 1;
  }
}

/** Usage: [--variant <name>]... [<scenario name prefix>]... Lesson scenarios run only if a prefix selects them. */
async function captureScreenshots(): Promise<void> {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true } },
  });
  const screenScenarios = await loadScreenScenarios();
  const scenarios =
    prefixes.length === 0
      ? screenScenarios
      : [...screenScenarios, ...listLessonScenarios()].filter(({ name }) =>
          prefixes.some((prefix) => name.startsWith(prefix)),
        );

  const session = await startAppSession();
  try {
    for (const scenario of scenarios) {
      const variantNames = values.variant ?? (scenario.hasVariants ? Object.keys(VARIANTS) : ['light']);
      for (const variantName of variantNames) await captureScenario(session, scenario, variantName);
    }
  } finally {
    await session.closeSession();
  }
}

void captureScreenshots();
