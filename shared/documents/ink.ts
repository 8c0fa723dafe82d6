/** Printed documents use greys only, so that they survive a photocopier. Both drawers read these. */
export const ink = { text: '#0D0D0D', muted: '#5A5852', rule: '#C8C6BE', band: '#ECEAE4' } as const;
