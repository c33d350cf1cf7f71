export const call = { errors: {} };
