export const media = { errors: {} };
