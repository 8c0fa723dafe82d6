import type { Calendar } from '@/shared/calendar';
import type { Call, EndpointName, Reply } from '@/shared/contract';
import { addDays, type Day } from '@/shared/days';
import type { StaffName } from './cast';

/** The API as the demo's staff use it. */
export interface Office {
  call<Name extends EndpointName>(who: StaffName, name: Name, call: Call<Name>): Promise<Reply<Name>>;
  idOf(who: StaffName): string;
  setClock(now: Date): void;
}

export type Scene = (office: Office, today: Day) => Promise<unknown>;

const OPENING_MINUTE = 9 * 60;
const MINUTES_PER_SCENE = 7;

/** Collects scenes by day, then plays them in the order of time, so that numbers and histories come out natural. */
export class Timeline {
  private readonly scenes = new Map<Day, Scene[]>();

  constructor(
    readonly today: Day,
    readonly calendar: Calendar,
  ) {}

  daysAgo(count: number): Day {
    return addDays(this.today, -count);
  }

  /** Scenes of one day are played in the order in which they were added. */
  on(day: Day, scene: Scene): void {
    if (day >= this.today) throw new Error(`A demo scene must be in the past, and ${day} is not`);
    this.scenes.set(day, [...(this.scenes.get(day) ?? []), scene]);
  }

  async play(office: Office): Promise<void> {
    for (const day of [...this.scenes.keys()].sort()) {
      for (const [index, scene] of (this.scenes.get(day) ?? []).entries()) {
        const minute = OPENING_MINUTE + index * MINUTES_PER_SCENE;
        office.setClock(new Date(this.calendar.startOf(day).getTime() + minute * 60_000));
        await scene(office, day);
      }
    }
  }
}
