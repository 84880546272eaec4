/** The text sizes that a user can choose. */
export const TEXT_SCALES = [1, 1.25, 1.5, 1.75, 2];
