import type { Day } from '@/shared/days';
import type { Option } from './Pills';

// Each of these controls has one file per platform, and all of them take the same props.

export interface SelectControlProps {
  label: string;
  items: readonly Option<string>[];
  value: string;
  invalid: boolean;
  onChange: (value: string) => void;
}

export interface DateControlProps {
  label: string;
  value: Day | null | undefined;
  min?: Day;
  max?: Day;
  invalid: boolean;
  onChange: (day: Day) => void;
}
