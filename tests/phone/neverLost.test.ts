import { errorMessage } from '@/src/utils/errors';
import { lens } from './fakes/camera';
import { container } from './fakes/container';
import { disk } from './fakes/fileSystem';
import { memory } from './fakes/manipulator';
import { phone } from './fakes/phone';
import { factsOf, launch, namedJob, quit, shoot, whenIdle } from './support/pipeline';
import { expectWhole, pathsOf } from './support/pixels';
import { holdTime } from './support/waiting';

/** Takes one shot on a new phone, with `fault` at the given step of saving and stamping it. */
async function shootWith(fault, step) {
  await quit();
  phone.reset();
  lens.view = { kind: 'quarters', width: 480, height: 380 };
  const store = await launch();
  const jobId = await namedJob(store);
  await phone.rest();

  phone.steps = [];
  phone.fault = (_name, index) => index === step && fault;
  const failure = await shoot(store, jobId).then(() => null, errorMessage);
  await phone.rest();
  return { failure, steps: phone.steps };
}

async function expectRecovery(fault, step) {
  const { failure } = await shootWith(fault, step);
  if (fault === 'full') {
    expect([memory.held.size, disk.openHandles]).toEqual([0, 0]);
    if (failure !== null) expect(failure).toMatch(/storage is full/);
  }
  const acknowledged = failure === null || failure.includes('The photo is kept');

  await quit();
  const rows = await whenIdle(await launch());
  // A crash may come after the file is in place and before the shutter is told.
  expect(rows.length).toBeGreaterThanOrEqual(acknowledged ? 1 : 0);
  expect(rows.length).toBeLessThanOrEqual(acknowledged || fault === 'crash' ? 1 : 0);
  for (const photo of rows) await expectWhole(photo, factsOf());
  expect(container.filesIn(container.document())).toEqual(pathsOf(rows));
  return rows.length;
}

test.each(['full', 'crash'])(
  'after a fault (%s) at each step in turn, a restart finds every acknowledged photo whole',
  async (fault) => {
    holdTime();
    const { steps } = await shootWith(null, -1);
    const kinds = new Set(steps.map((name) => name.split(' ')[0]));
    expect([...kinds].sort()).toEqual([
      'capture',
      'create',
      'decode',
      'delete',
      'encode',
      'mkdir',
      'move',
      'read',
      'shoot',
      'sql',
      'transform',
      'write',
    ]);

    const kept = [];
    for (const [step, name] of steps.entries()) {
      kept.push(
        await expectRecovery(fault, step).catch((error) => {
          error.message = `Step ${step}, ${name}: ${error.message}`;
          throw error;
        }),
      );
    }
    // Once the file is in place, nothing loses it.
    const placed = steps.findIndex((name) => name.startsWith('move incoming/'));
    expect(kept.slice(placed + 1)).not.toContain(0);
  },
  240_000,
);
