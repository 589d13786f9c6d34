// Runs edits through the app's engine and PNG encoder without a UI:
//   npm run replay -- jobs.json
// Relative paths, also those in the file, start at the directory from which npm was called.

import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_WORKING_SIDE } from '../../src/constants/limits.js';
import { loadCodecs } from './loadCodecs.js';
import { runJob } from './runJob.js';

function resolvePath(filePath) {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

function replayJob(job, { decodeBitmap, encodeBitmap }) {
  if (typeof job?.photo !== 'string' || typeof job.out !== 'string') {
    throw new TypeError('photo and out must be file paths');
  }
  const source = decodeBitmap(readFileSync(resolvePath(job.photo)));
  if (Math.max(source.width, source.height) > MAX_WORKING_SIDE) {
    throw new RangeError(
      `photo is ${source.width}x${source.height}; the maximum side is ${MAX_WORKING_SIDE}`,
    );
  }
  const pngBytes = encodeBitmap(runJob(source, job));
  const outputPath = resolvePath(job.out);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, pngBytes);
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

/** A failed job is reported and does not stop the others. */
async function replayFile(jobsPath) {
  if (!jobsPath) throw new Error('Usage: npm run replay -- jobs.json');
  const jobs = JSON.parse(readFileSync(resolvePath(jobsPath), 'utf8'));
  if (!Array.isArray(jobs)) throw new TypeError(`${jobsPath} must contain an array of jobs`);
  const codecs = await loadCodecs();
  jobs.forEach((job, index) => {
    try {
      replayJob(job, codecs);
      console.log(job.out);
    } catch (error) {
      reportFailure(`jobs[${index}]: ${error.message}`);
    }
  });
}

await replayFile(process.argv[2]).catch((error) => reportFailure(error.message));
