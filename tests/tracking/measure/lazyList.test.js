import { COMPOSE, expectWithin, position, startPhone } from './support.js';

const lazy = (scrollY) => position(scrollY, scrollY + 100);
const lazyRow = (scrollX) => ({ className: COMPOSE, scrollX, maxScrollX: scrollX + 100 });

/** A list of uniform rows that is dragged at an even speed. */
function lazyList(phone, { rowPx, columns = 1, startPx = 0, report = lazy }) {
  let px = startPx;
  const madeUp = () => 500 * columns * Math.floor(px / rowPx) + (px % rowPx);
  return {
    madeUp,
    drag(stepPx, steps) {
      phone.after(3000, report(madeUp()));
      for (let step = 0; step < steps; step += 1) {
        px += stepPx;
        phone.after(100, report(madeUp()));
      }
    },
  };
}

describe('a lazy list', () => {
  test.each([130, 380, 480, 700, 1500])('of %d px rows is followed down and up', (rowPx) => {
    const phone = startPhone();
    const list = lazyList(phone, { rowPx });
    list.drag(67, 150);
    list.drag(-83, 100);
    expectWithin(0.02, phone.px, 67 * 150 + 83 * 100);
    expect(phone.events.every((event) => event.estimated)).toBe(true);
  });

  test.each([
    [2, 300],
    [2, 700],
    [3, 340],
    [5, 200],
  ])('is a grid of %d columns and %d px rows', (columns, rowPx) => {
    const phone = startPhone();
    lazyList(phone, { rowPx, columns }).drag(47, 400);
    expectWithin(0.03, phone.px, 47 * 400);
  });

  test('is a sideways row', () => {
    const phone = startPhone();
    lazyList(phone, { rowPx: 260, report: lazyRow }).drag(57, 100);
    expectWithin(0.02, phone.px, 5700);
    expect(phone.events.every((event) => event.axis === 'x')).toBe(true);
  });

  test('reaches its end, where the range equals the position, and leaves it', () => {
    const phone = startPhone();
    const list = lazyList(phone, { rowPx: 220 });
    list.drag(57, 100);
    const before = phone.px;
    // The list rests 200 px into a row, so 57 px more is 37 px into the next.
    const end = list.madeUp() + 337;
    phone.after(100, position(end, end)).gesture(position(end, end), lazy(end - 30));
    expectWithin(0.1, phone.px - before, 87);
  });

  test.each([
    ['far from', 40000],
    ['near', 5500],
  ])('alternates with another %s its own position', (_, startPx) => {
    const phone = startPhone();
    const lists = [lazyList(phone, { rowPx: 300 }), lazyList(phone, { rowPx: 300, startPx })];
    lists[0].drag(71, 56);
    for (let turn = 1; turn <= 6; turn += 1) lists[turn % 2].drag(71, 10);
    expectWithin(0.03, phone.px, 71 * 116);
  });

  test('does not count a new tab, or a jump down the list', () => {
    const phone = startPhone().gesture(lazy(1600), lazy(1650)).gesture(lazy(5), lazy(45));
    expect(phone.gesture(lazy(50), lazy(90000), lazy(90020)).px).toBe(50 + 45 + 20);
  });

  test('is read by its position when its deltas are made up too', () => {
    const phone = startPhone();
    const report = (scrollY) => ({ ...lazy(scrollY), deltaX: 0, deltaY: 400 });
    lazyList(phone, { rowPx: 220, report }).drag(57, 100);
    expectWithin(0.02, phone.px, 5700);
  });
});
