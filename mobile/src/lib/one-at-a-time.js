/** Gives a function that runs each piece of work once those given before it have ended. */
export function oneAtATime() {
  let last = Promise.resolve();
  return (work) => {
    const turn = last.then(() => work());
    last = turn.catch(() => {});
    return turn;
  };
}
