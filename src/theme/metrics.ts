export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { control: 12, card: 16, pill: 20 } as const;

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;
