export const providers = { errors: {} };
