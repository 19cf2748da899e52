import { sumOpenCents } from '../../src/domain/balance';

test("one rider's credit does not reduce what the others owe", () => {
  expect(sumOpenCents([{ balanceCents: 2463 }, { balanceCents: -500 }])).toBe(2463);
});
