// Fits the cue weights of src/engine/segmentation/models.js and writes them to bench/output.

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadCases } from '../../bench/quality/loadCases.js';
import { fitCueWeights } from './fitCueWeights.js';
import { createRandom } from './random.js';
import { createTrainingExamples } from './trainingExamples.js';

const NOMINAL_SAMPLE_COUNT = 120000;

const outputPath = path.join('bench', 'output', 'cueWeights.json');

const { positionals } = parseArgs({ allowPositionals: true });
if (positionals.length !== 1) {
  console.error('Usage: npm run fit -- <photos directory>');
  process.exit(2);
}

const casesDirectory = path.join(positionals[0], 'cutouts', 'tune');
const cutoutCases = [];
for await (const cutoutCase of loadCases(casesDirectory)) cutoutCases.push(cutoutCase);
if (cutoutCases.length < 2)
  throw new Error(`casesDirectory=${casesDirectory} has fewer than 2 cases`);

const examplesByCase = [];
for (const cutoutCase of cutoutCases) {
  console.log(`Creating examples from ${cutoutCase.name}`);
  const otherCases = cutoutCases.filter((otherCase) => otherCase !== cutoutCase);
  const random = createRandom(cutoutCase.name);
  examplesByCase.push(await createTrainingExamples(cutoutCase, otherCases, random));
}

const weightsByModel = {};
for (const modelName of Object.keys(examplesByCase[0])) {
  const examples = examplesByCase.flatMap((caseExamples) => caseExamples[modelName]);
  console.log(`Fitting the ${modelName} model to ${examples.length} examples`);
  weightsByModel[modelName] = fitCueWeights(
    examples,
    createRandom(modelName),
    NOMINAL_SAMPLE_COUNT,
  );
}

await mkdir(path.dirname(outputPath), { recursive: true });
await writeFile(outputPath, `${JSON.stringify(weightsByModel, null, 2)}\n`);
console.log(`Wrote ${outputPath}. Its entries are the cueWeights of models.js.`);
