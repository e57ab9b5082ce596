export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, header: 25, pill: 999 } as const;

/** `target` is the least that a thumb can hit; `control` is the height of buttons and fields. */
export const sizes = { target: 44, control: 50 } as const;
