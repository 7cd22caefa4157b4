/** From the ground up. Risky lies on the axis, where its height is easiest to read. */
const STACK_ORDER = ['risky', 'unknown', 'safe'];

/** Rounded up so that both it and its half are round, whole numbers. */
function ceilingOver(peak) {
  const step = 2 * 10 ** Math.max(0, Math.floor(Math.log10(peak / 4)));
  return Math.max(2, Math.ceil(peak / step) * step);
}

/** Each layer has, for every day, the count at its `bottom` and at its `top`. */
export function stackDays(days) {
  let ground = days.map(() => 0);
  const layers = STACK_ORDER.map((verdict) => {
    const bottom = ground;
    ground = days.map((day, index) => bottom[index] + day[verdict]);
    const total = days.reduce((sum, day) => sum + day[verdict], 0);
    return { verdict, bottom, top: ground, total };
  });
  return { layers, ceiling: ceilingOver(Math.max(...ground)) };
}
