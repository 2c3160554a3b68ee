import type {ParkDay} from '../../models/time';

/** Plain calendar and clock values, which carry no time zone. */
export interface DayInput {
  mode: 'date';
  value: ParkDay;
  min?: ParkDay;
  max?: ParkDay;
  onPick(day: ParkDay): void;
}

export interface ClockInput {
  mode: 'time';
  /** Minutes after midnight. */
  value: number;
  onPick(minuteOfDay: number): void;
}

export interface WheelProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`. Empty while a typed value is incomplete. */
  value: string;
  min?: ParkDay;
  max?: ParkDay;
  onChange(value: string): void;
}
