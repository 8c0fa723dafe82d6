/** How often each thing happened, to show that the schedules reach what they are meant to. */
export type Tally = Record<string, number>;

export function count(tally: Tally, event: string, times = 1): void {
  tally[event] = (tally[event] ?? 0) + times;
}
