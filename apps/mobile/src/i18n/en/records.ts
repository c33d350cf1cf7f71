export const records = { errors: {} };
