export const wallet = { errors: {} };
