export const player = { errors: {} };
