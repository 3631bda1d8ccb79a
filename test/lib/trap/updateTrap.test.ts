import { INITIAL_TRAP_MACHINE_STATE, updateTrap } from '@/lib/trap/updateTrap';

const EMPTY = { hasForeground: false, isMoving: false, hasSubject: false, isOccupied: false };
const LEAF = { ...EMPTY, hasForeground: true, isMoving: true };
const MOVING_BIRD = { hasForeground: true, isMoving: true, hasSubject: true, isOccupied: true };
const STILL_BIRD = { ...MOVING_BIRD, isMoving: false };

/** Frames are 100 ms apart, from 0. Each recorded effect has the time of the latest frame. */
function createMachine(output = 'photos') {
  const effects = [];
  let state = INITIAL_TRAP_MACHINE_STATE;
  let timestampMs = -100;

  function dispatchEvent(event) {
    const result = updateTrap(state, event, { sensitivity: 3, cooldownS: 10, output });
    state = result.state;
    if (result.effect) effects.push({ ...result.effect, timestampMs });
  }

  function dispatchFrames(frameCount, observation) {
    for (let index = 0; index < frameCount; index++) {
      timestampMs += 100;
      dispatchEvent({ type: 'frame', observation: { ...observation, timestampMs } });
    }
  }

  return { effects, dispatchEvent, dispatchFrames, getState: () => state };
}

function createCapturingMachine(output) {
  const machine = createMachine(output);
  machine.dispatchFrames(6, MOVING_BIRD);
  machine.effects.length = 0;
  return machine;
}

describe('armed', () => {
  it('triggers 500 ms after the subject appears, with the time of the first motion', () => {
    const { effects, dispatchFrames } = createMachine();

    dispatchFrames(10, EMPTY);
    dispatchFrames(3, LEAF);
    dispatchFrames(10, STILL_BIRD);

    expect(effects).toEqual([{ type: 'startCapture', firstMotionTimestampMs: 1000, timestampMs: 1800 }]);
  });

  it('does not trigger on motion without a subject', () => {
    const { effects, dispatchFrames } = createMachine();

    dispatchFrames(50, LEAF);

    expect(effects).toEqual([]);
  });

  it('does not add up separate passes that are each shorter than 500 ms', () => {
    const { effects, dispatchFrames } = createMachine();

    dispatchFrames(4, MOVING_BIRD);
    dispatchFrames(3, EMPTY);
    dispatchFrames(4, MOVING_BIRD);

    expect(effects).toEqual([]);
  });

  it('triggers when the subject is missed in every third frame', () => {
    const { effects, dispatchFrames } = createMachine();

    for (let index = 0; index < 9; index++) dispatchFrames(1, index % 3 === 2 ? LEAF : MOVING_BIRD);

    expect(effects).toMatchObject([{ type: 'startCapture', timestampMs: 600 }]);
  });

  it('restarts the 500 ms after a pause', () => {
    const { effects, dispatchEvent, dispatchFrames } = createMachine();

    dispatchFrames(4, MOVING_BIRD);
    dispatchEvent({ type: 'pause' });
    dispatchFrames(4, MOVING_BIRD);

    expect(effects).toEqual([]);
  });
});

describe('capturing', () => {
  it('stops untilLeaves once, when the zone has been empty for 3 s without a break', () => {
    const { effects, dispatchFrames } = createCapturingMachine('untilLeaves');

    dispatchFrames(24, EMPTY);
    dispatchFrames(1, STILL_BIRD);
    dispatchFrames(50, EMPTY);

    expect(effects).toEqual([{ type: 'stopRecording', reason: 'subjectLeft', timestampMs: 6000 }]);
  });

  it('lets a 10 s clip run on in an empty zone', () => {
    const { effects, dispatchFrames } = createCapturingMachine('clip');

    dispatchFrames(50, EMPTY);

    expect(effects).toEqual([]);
  });

  it('does not count a trigger that saved nothing', () => {
    const { dispatchEvent, getState } = createCapturingMachine('photos');

    dispatchEvent({ type: 'captureEnded', isSaved: false });

    expect(getState()).toMatchObject({ phase: { name: 'cooldown' }, triggerCount: 0 });
  });

  it('keeps the first of two stop reasons', () => {
    const { dispatchEvent, getState } = createCapturingMachine('clip');

    dispatchEvent({ type: 'stop', reason: 'thermalCritical' });
    dispatchEvent({ type: 'stop', reason: 'disarm' });

    expect(getState().phase).toEqual({ name: 'thermalStopped', reason: 'thermalCritical' });
  });
});

describe('cooldown', () => {
  it('runs from the end of the capture', () => {
    const { effects, dispatchEvent, dispatchFrames } = createCapturingMachine('clip');
    dispatchFrames(94, MOVING_BIRD);

    dispatchEvent({ type: 'captureEnded', isSaved: true });
    dispatchFrames(120, MOVING_BIRD);

    expect(effects).toMatchObject([{ type: 'startCapture', timestampMs: 20_600 }]);
  });

  it('lets a bird that stays trigger again only when it moves', () => {
    const { effects, dispatchEvent, dispatchFrames } = createCapturingMachine('photos');
    dispatchEvent({ type: 'captureEnded', isSaved: true });

    dispatchFrames(294, STILL_BIRD);
    dispatchFrames(1, MOVING_BIRD);
    dispatchFrames(10, STILL_BIRD);

    expect(effects).toEqual([{ type: 'startCapture', firstMotionTimestampMs: 30_000, timestampMs: 30_500 }]);
  });
});
