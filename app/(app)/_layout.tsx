export { StaffNavigator as default } from '@/components/navigation/StaffNavigator';

/** A screen opened by its address still has the tabs underneath it. */
export const unstable_settings = { anchor: '(tabs)' };
