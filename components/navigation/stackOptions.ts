import { colors } from '@/constants/theme';

/** Each `Screen` draws its own header. */
export const stackOptions = { headerShown: false, contentStyle: { backgroundColor: colors.page } } as const;
