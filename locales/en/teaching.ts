export const teaching = {} as const;
