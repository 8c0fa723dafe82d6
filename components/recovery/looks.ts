import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { ActionStatus, ActionType, PromiseStatus, WorkReason } from '@/shared/recovery/vocabulary';

export const TYPE_ICONS: Record<ActionType, IconName> = {
  call: 'call',
  visit: 'walk',
  notice: 'mail',
  restructure: 'git-compare',
  legal: 'briefcase',
};

export const STATUS_TONES: Record<ActionStatus, Tone> = { planned: 'info', executed: 'success', cancelled: 'neutral' };

export const PROMISE_TONES: Record<PromiseStatus, Tone> = {
  open: 'promise',
  kept: 'success',
  partly_kept: 'danger',
  broken: 'danger',
  replaced: 'neutral',
};

export const REASON_TONES: Record<WorkReason, Tone> = {
  promise_broken: 'danger',
  promise_due: 'promise',
  action_missed: 'danger',
  action_due: 'info',
  no_next_step: 'warning',
};
