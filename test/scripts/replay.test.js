import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runJob } from '../../scripts/replay/runJob.js';
import { encodeBitmap } from '../../src/render/codecs.js';
import { drawDiscPhoto, findDifference } from '../engine/support/editing.js';
import { decodeFile } from '../support/decodeFile.js';

const job = { photo: 'in.png', out: 'out/1.png', steps: [{ tool: 'magicTap', points: [[5, 5]] }] };
let jobDirectory;

function runReplay(jobs) {
  writeFileSync(path.join(jobDirectory, 'jobs.json'), JSON.stringify(jobs));
  return spawnSync(process.execPath, ['scripts/replay/index.js', 'jobs.json'], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: jobDirectory },
  });
}

beforeEach(() => {
  jobDirectory = mkdtempSync(path.join(tmpdir(), 'pare-replay-'));
  writeFileSync(path.join(jobDirectory, job.photo), encodeBitmap(drawDiscPhoto()));
});

afterEach(() => rmSync(jobDirectory, { recursive: true }));

test('replay writes the result of a job as a lossless PNG', async () => {
  expect(runReplay([job])).toMatchObject({ status: 0, stderr: '' });

  const output = await decodeFile(readFileSync(path.join(jobDirectory, job.out)));
  expect(findDifference(output.data, runJob(drawDiscPhoto(), job).data)).toBeNull();
});

test('replay reports a failed job and runs the next one', () => {
  const result = runReplay([{ ...job, photo: 'jobs.json' }, job]);

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('jobs[0]: Cannot decode'),
  });
  expect(existsSync(path.join(jobDirectory, job.out))).toBe(true);
});
