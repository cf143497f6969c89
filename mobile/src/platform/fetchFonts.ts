// A phone has its fonts.
export {};
