import { isAlignmentAccepted, isCleanupAccepted } from '@/lib/fringe/analysis/acceptPass';

function createScores(tileCount, residual, tint = 5) {
  return Array(tileCount).fill({ residual, tint });
}

const BEFORE = createScores(20, 10);

describe('alignment', () => {
  it('is accepted when the residual falls by a fifth', () => {
    expect(isAlignmentAccepted(BEFORE, createScores(20, 8))).toBe(true);
  });

  it('is rejected when the residual falls by 5%', () => {
    expect(isAlignmentAccepted(BEFORE, createScores(20, 9.5))).toBe(false);
  });

  it('is rejected when the residual doubles in a tenth of the tiles', () => {
    expect(isAlignmentAccepted(BEFORE, [...createScores(18, 2), ...createScores(2, 20)])).toBe(false);
  });
});

describe('clean-up', () => {
  it('is accepted when the tint falls by 2 levels and the residual falls', () => {
    expect(isCleanupAccepted(BEFORE, createScores(20, 9.5, 3))).toBe(true);
  });

  it('is rejected when the tint falls by half a level', () => {
    expect(isCleanupAccepted(BEFORE, createScores(20, 9.5, 4.5))).toBe(false);
  });

  it('is rejected when the residual rises', () => {
    expect(isCleanupAccepted(BEFORE, createScores(20, 10.5, 3))).toBe(false);
  });
});
