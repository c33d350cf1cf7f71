// A browser runs none, and its first page should not carry their code.
export {};
