export const critiques = { errors: {} };
